const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
// These ship untranspiled code, like the packages that jest-expo already transforms.
const TRANSFORMED_PACKAGES = ['nativewind', 'gifted-charts-core', '@shopify/flash-list'];

// These files test logic that has no platform branch, so each runs under one preset, split to balance the
// two processes. screens.test.tsx renders their screens under both.
const IGNORED_TEST_FILES = {
  ios: ['approvals', 'attention', 'dataHooks', 'home', 'inbox', 'offline', 'paramHistory'],
  android: ['admin', 'analytics', 'feedbackAndNotes', 'idleSignOut', 'profile', 'signIn', 'stalePages'],
};

function createProject(platform) {
  const [transformer, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCE_PATTERN];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test/app'],
    testPathIgnorePatterns: IGNORED_TEST_FILES[platform].map((name) => `/${name}.test.tsx$`),
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      [SOURCE_PATTERN]: [
        transformer,
        { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
    ),
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/app/support/emptyStylesheet.ts',
      '^@/(.*)$': '<rootDir>/$1',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
