const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      // Knowing the version, Babel imports its helpers and does not copy them into each file.
      { enableBabelRuntime: runtimeVersion },
    ],
  ],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    // Jest runs CommonJS, where import() needs turning into require().
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
    'react-native-worklets/plugin', // stays last
  ],
});
