const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

const DATABASE_SIZE_MB = 64;

/** Raises the limit of AsyncStorage's database on Android, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
};
