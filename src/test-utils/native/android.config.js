module.exports = require('./platformConfig')('android');
