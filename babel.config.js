const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        // Knowing the version, Babel imports its helpers and does not copy them into each file.
        enableBabelRuntime: runtimeVersion,
        // Hermes has classes of its own. React Native 0.89 makes this the default.
        unstable_transformProfile: 'hermes-stable',
        // Metro turns imports into less code than Babel does. See metro.config.js.
        disableImportExportTransform: !api.env('test'),
      },
    ],
  ],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    // Jest runs CommonJS, where import() needs turning into require().
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
    'react-native-worklets/plugin', // stays last
  ],
});
