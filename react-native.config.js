const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_CONFIGURATION_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/Classmark/GoogleService-Info.plist',
};

// Firebase cannot build without its configuration file. `null` disables a platform's autolinking.
const firebasePlatforms = Object.fromEntries(
  Object.entries(FIREBASE_CONFIGURATION_FILES)
    .filter(([, file]) => !existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: firebasePlatforms },
    '@react-native-firebase/crashlytics': { platforms: firebasePlatforms },
    // iOS scans with AVFoundation, so it does not need ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
