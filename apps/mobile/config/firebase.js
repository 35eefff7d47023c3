const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };
const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

const missing = Object.values(FIREBASE_FILES).filter((file) => !existsSync(join(__dirname, '..', file)));
if (missing.length === 1) throw new Error(`Firebase needs both of its files, and ${missing[0]} is missing.`);

module.exports = { FIREBASE_FILES, FIREBASE_PACKAGES, hasFirebase: missing.length === 0 };
