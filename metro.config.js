const { readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache does not notice a change to Babel's settings by itself.
  cacheVersion: readFileSync(`${__dirname}/babel.config.js`, 'utf8'),
});
