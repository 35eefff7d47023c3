const { dirname, join } = require('node:path');
const { version } = require('../../package.json');
const { FIREBASE_FILES, FIREBASE_PACKAGES, hasFirebase } = require('./config/firebase');
const { readProfile } = require('./config/profiles');

const BUNDLE_ID = 'app.englishpodcast.learning';
const INDIGO = '#4F46E5';
const PAGE = '#F8FAFC';

/** Expo's template and the libraries ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'USE_FULL_SCREEN_INTENT',
  'WRITE_EXTERNAL_STORAGE',
];

const profile = readProfile(process.env);
const isDevelopment = profile.name === 'development';
const notifeeRepository = join(
  dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

function appNamed(name) {
  const shown = name + profile.nameSuffix;
  return { ios: { CFBundleDisplayName: shown }, android: { app_name: shown } };
}

module.exports = {
  name: 'English Podcast',
  slug: 'english-podcast-learning',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE,
  primaryColor: INDIGO,
  icon: './assets/icon.png',
  locales: { en: appNamed('English Podcast'), 'zh-Hans': appNamed('英语播客') },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: profile.buildNumber,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: profile.allowsHttp } },
    ...(hasFirebase && { googleServicesFile: FIREBASE_FILES.ios }),
  },
  android: {
    package: BUNDLE_ID,
    versionCode: Number(profile.buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: INDIGO,
    },
    // The server holds the backup. A restored copy of the device's sync state would be out of date.
    allowBackup: false,
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    ...(hasFirebase && { googleServicesFile: FIREBASE_FILES.android }),
  },
  web: { output: 'single', name: 'English Podcast', favicon: './assets/badge.png', themeColor: INDIGO },
  plugins: [
    ['expo-video', { supportsBackgroundPlayback: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-apple-authentication',
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ['expo-splash-screen', { image: './assets/badge.png', imageWidth: 96, backgroundColor: PAGE }],
    [
      'expo-build-properties',
      {
        android: { extraMavenRepos: [notifeeRepository], usesCleartextTraffic: profile.allowsHttp },
        // Firebase's Swift packages link only as dynamic frameworks.
        ios: hasFirebase ? { useFrameworks: 'dynamic' } : {},
      },
    ],
    ['./config/withNativeSettings', profile],
    ...(hasFirebase ? FIREBASE_PACKAGES : []),
  ],
};
