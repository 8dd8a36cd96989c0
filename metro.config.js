const { readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache does not notice by itself that Babel's settings changed.
  cacheVersion: readFileSync(require.resolve('./babel.config.js'), 'utf8'),
});
