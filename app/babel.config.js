module.exports = {
  plugins: [
    ['module-resolver', { alias: { '@': './src' }, cwd: __dirname }],
    // For zod, whose `export * as` React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Must come last.
    'react-native-worklets/plugin',
  ],
  presets: ['module:@react-native/babel-preset'],
};
