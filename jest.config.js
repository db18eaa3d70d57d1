/** Packages that ship ES modules, Flow or TypeScript, which Jest must transform. */
const untranspiledPackages = [
  '@?react-native[^/]*',
  '@[^/]+/react-native[^/]*',
  '@exodus/bytes',
  '@react-navigation',
  '@shopify/flash-list',
  'ensure-string',
  'gifted-charts-core',
  'uuid',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
];
const setupDirectory = '<rootDir>/__tests__/support/setup';
const modulePathIgnorePatterns = ['<rootDir>/(android|build|ios|server)/'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/platform/'],
      modulePathIgnorePatterns,
      transformIgnorePatterns,
      setupFilesAfterEnv: [`${setupDirectory}/failOnConsole.ts`],
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/__tests__/**/*.test.tsx',
        '<rootDir>/__tests__/platform/**/*.test.ts',
      ],
      modulePathIgnorePatterns,
      transformIgnorePatterns,
      resolver: 'react-native-worklets/jest/resolver.js',
      moduleNameMapper: {
        // Metro also uses the source. The CommonJS build throws on a re-render.
        '^react-native-draggable-flatlist$':
          'react-native-draggable-flatlist/src',
      },
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
      },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: [
        `${setupDirectory}/failOnConsole.ts`,
        `${setupDirectory}/mockNativeLibraries.ts`,
        `${setupDirectory}/configureTestingLibrary.ts`,
      ],
    },
  ],
};
