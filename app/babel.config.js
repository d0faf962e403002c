module.exports = api => ({
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod's source needs it.
    '@babel/plugin-transform-export-namespace-from',
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
  ],
});
