const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ENV_FILE_PATH = path.join(__dirname, '.env');
/** The files that react-native-dotenv reads for a release, by increasing precedence. */
const RELEASE_FILE_SUFFIXES = [
  '',
  '.production',
  '.local',
  '.production.local',
];
const URL_SETTING_NAMES = ['API_URL', 'MARKETPLACE_URL'];

/** Both platforms block cleartext traffic in a release, so such an address fails the build. */
const validateReleaseSettings = () => {
  const fileSettings = RELEASE_FILE_SUFFIXES.map(
    suffix => ENV_FILE_PATH + suffix,
  )
    .filter(filePath => fs.existsSync(filePath))
    .map(filePath => parseEnv(fs.readFileSync(filePath, 'utf8')));

  for (const name of URL_SETTING_NAMES) {
    const value = [...fileSettings, process.env]
      .map(settings => settings[name])
      .findLast(Boolean);
    if (value && !value.startsWith('https://')) {
      throw new Error(
        `${name} "${value}" must start with https:// in a release build`,
      );
    }
  }
};

module.exports = api => {
  if (api.env('production')) {
    validateReleaseSettings();
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // React Compiler must see the source before any other plugin changes it.
      'babel-plugin-react-compiler',
      [
        'module-resolver',
        {
          alias: { '@': path.join(__dirname, 'src') },
          extensions: ['.ts', '.tsx', '.js', '.json'],
        },
      ],
      ['module:react-native-dotenv', { path: ENV_FILE_PATH, quiet: true }],
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
    // Metro rewrites `import()` itself. Jest needs it compiled to `require`.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
