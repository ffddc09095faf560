const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's default AsyncStorage limit of 6 MB, which 500 programs can exceed. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeMb) },
    ];
    return gradleConfig;
  });
};
