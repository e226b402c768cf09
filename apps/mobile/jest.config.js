/** Packages that publish only ES modules, Flow or TypeScript to React Native. */
const UNCOMPILED_PACKAGES = [
  '@formatjs',
  '@react-native',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'expo/virtual',
  'kysely',
  'lucide-react-native',
  'react-native',
];

/** Passing the configuration directly saves a search for it per module. */
const BABEL_OPTIONS = {
  ...require('./babel.config'),
  babelrc: false,
  configFile: false,
  browserslistConfigFile: false,
};

/** @returns {import('jest').Config} */
function createProject(platform) {
  return {
    displayName: platform,
    clearMocks: true,
    // Reading a global of Jest's sandbox is slow, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Map', 'Math', 'Object', 'Promise', 'Set', 'String', 'globalThis'],
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver.js',
    // Metro resolves the package to this directory too. Gesture Handler imports from it, which would load a second copy.
    moduleNameMapper: { '^react-native-reanimated$': 'react-native-reanimated/src' },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    // Vitest runs the tests that need no renderer.
    testPathIgnorePatterns: ['<rootDir>/test/logic/'],
    transform: {
      // esbuild is several times faster than Babel, but cannot parse the Flow source of React Native.
      'node_modules/(?!@?react-native/).+\\.(js|tsx?)$': '<rootDir>/test/setup/esbuild-transformer.js',
      // Metro passes the same `engine`. Without it, Babel also rewrites classes and async functions.
      '\\.(m?js|tsx?)$': ['babel-jest', { ...BABEL_OPTIONS, caller: { platform, engine: 'hermes' } }],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/set-up-libraries.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: '100%',
  testTimeout: 60_000,
  // A worker that has loaded the app many times can need more than the default 500 ms to exit.
  workerGracefulExitTimeout: 5000,
};
