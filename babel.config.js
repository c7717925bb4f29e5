const { existsSync } = require('node:fs');
const path = require('node:path');

const ABSOLUTE_IMPORT_ROOTS = ['src', 'dev', 'test', 'benchmarks', 'modules', 'scripts'];
const ENV_FILE_PATH = path.join(__dirname, '.env');

/** Fails the build, since a release that fetched rules over http could be sent any rules. */
function assertReleaseApiUrl() {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  const { API_BASE_URL } = process.env;
  if (!API_BASE_URL?.startsWith('https://')) {
    throw new Error(`API_BASE_URL=${API_BASE_URL}: a release build requires an https address`);
  }
}

module.exports = api => {
  if (api.env() === 'production') {
    assertReleaseApiUrl();
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'module-resolver',
        {
          cwd: __dirname,
          alias: Object.fromEntries(ABSOLUTE_IMPORT_ROOTS.map(root => [root, `./${root}`])),
        },
      ],
      [
        'module:react-native-dotenv',
        { path: ENV_FILE_PATH, allowlist: ['API_BASE_URL'], quiet: true },
      ],
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
