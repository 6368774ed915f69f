const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Packages that ship ES modules, JSX or Flow. */
const UNCOMPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@gorhom',
  '@preeternal',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'react-freeze',
  'standard-navigation',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = transform[SOURCE_PATTERN];
  // Compiles components as Metro does with `experiments.reactCompiler`.
  const babelTransform = [
    transformer,
    { ...options, caller: { ...options.caller, supportsReactCompiler: true } },
  ];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.native.test.ts?(x)'],
    resolver: '<rootDir>/test/native/resolver.js',
    transform: { '/app/src/.+\\.tsx?$': babelTransform, '\\.mjs$': transform[SOURCE_PATTERN] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '/global\\.css$': '<rootDir>/test/native/inject-styles.ts' },
    setupFilesAfterEnv: [
      '<rootDir>/test/native/install-native-modules.ts',
      '<rootDir>/test/native/install-native-views.ts',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/native/global-setup.js',
  globalTeardown: '<rootDir>/test/native/global-teardown.js',
  // Each worker gets a server and a database of its own.
  maxWorkers: 2,
  testTimeout: 120_000,
};
