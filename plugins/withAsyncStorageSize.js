const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Config plugin that sets the total size of Android's AsyncStorage database, which defaults to 6 MB. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return modConfig;
  });
};
