const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
} = require('expo/config-plugins');
const { checkServerAddress } = require('./profiles');

/** Android's default of 6 MB would be full at about 10,000 words. */
const STORAGE_MB = '100';

/** What Expo's own settings cannot say. It runs at prebuild only, so the web app needs no server address. */
module.exports = function withNativeSettings(config, profile) {
  withInfoPlist(config, (ios) => {
    checkServerAddress(profile);
    return ios;
  });

  withGradleProperties(config, (android) => {
    checkServerAddress(profile);
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(android.modResults, 'AsyncStorage_db_size_in_MB', STORAGE_MB);
    return android;
  });

  // Android draws a notification's icon as a silhouette, which turns the app's own into a blank disc.
  return withDangerousMod(config, [
    'android',
    async (android) => {
      const { projectRoot, platformProjectRoot } = android.modRequest;
      await cp(
        join(projectRoot, 'assets/notification-icon.png'),
        join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return android;
    },
  ]);
};
