const { readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache does not notice by itself that Babel's settings changed.
  cacheVersion: readFileSync(require.resolve('./babel.config.js'), 'utf8'),
  transformer: {
    // With both, a module is evaluated at its first use, however it is imported.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
});
