module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module-resolver',
      {
        alias: {
          '@data': './src/data',
          '@dev': './dev',
          '@domain': './src/domain',
          '@platform': './src/platform',
          '@ui': './src/ui',
        },
      },
    ],
    'react-native-worklets/plugin',
  ],
};
