module.exports = require('./platformConfig')('ios');
