const ABSOLUTE_IMPORT_ROOTS = ['src', 'dev', 'test', 'benchmarks', 'modules', 'scripts'];

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        cwd: __dirname,
        alias: Object.fromEntries(ABSOLUTE_IMPORT_ROOTS.map(root => [root, `./${root}`])),
      },
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
