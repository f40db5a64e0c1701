const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** A limit, not an allocation. The default, 6 MB, holds the state and only two backups. */
const DATABASE_SIZE_MB = 512;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
};
