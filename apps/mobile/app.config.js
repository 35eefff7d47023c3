const { version } = require('../../package.json');

const BUNDLE_ID = 'app.englishpodcast.learning';

module.exports = {
  name: 'English Podcast',
  slug: 'english-podcast-learning',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: BUNDLE_ID, usesAppleSignIn: true },
  android: { package: BUNDLE_ID },
  web: { output: 'single' },
  plugins: [
    ['expo-video', { supportsBackgroundPlayback: true }],
    'expo-secure-store',
    'expo-apple-authentication',
  ],
};
