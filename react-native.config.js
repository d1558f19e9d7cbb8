const { existsSync } = require('node:fs');
const { join } = require('node:path');

const firebaseConfigFiles = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase neither builds nor starts without its config file, so it is linked only where that exists.
const platforms = Object.fromEntries(
  Object.entries(firebaseConfigFiles)
    .filter(([, file]) => !existsSync(join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
