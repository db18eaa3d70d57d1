const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        alias: { '@': path.join(__dirname, 'src') },
        extensions: ['.ts', '.tsx', '.js', '.json'],
      },
    ],
    [
      'module:react-native-dotenv',
      { path: path.join(__dirname, '.env'), quiet: true },
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Metro rewrites `import()` itself. Jest needs it compiled to `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
