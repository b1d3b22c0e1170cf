const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "512" };

/** Raises Android's limit on AsyncStorage from 6 MB, which the record cache would exceed. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY],
  }));
};
