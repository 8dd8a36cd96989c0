module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    // Jest runs CommonJS, where import() needs turning into require().
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
    'react-native-worklets/plugin', // stays last
  ],
});
