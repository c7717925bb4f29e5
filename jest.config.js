const PACKAGES_NEEDING_TRANSFORM = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
  'whatwg-url-minimum',
  'htmlparser2',
  'entities',
  'dom(handler|utils|elementtype|-serializer)',
];

function createProject(name, overrides = {}) {
  return {
    displayName: name,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts?(x)`],
    transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${PACKAGES_NEEDING_TRANSFORM.join('|')})/)`],
    ...overrides,
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    createProject('unit'),
    createProject('native'),
    createProject('webkit'),
    createProject('screens', {
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '<rootDir>/test/screens/support/mockKeyboardController.js',
      ],
    }),
  ],
};
