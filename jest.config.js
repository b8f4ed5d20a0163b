const expoPreset = require('jest-expo/jest-preset');

function createAppProject(displayName, platform) {
  const babelOptions = {
    configFile: require.resolve('./tests/support/babel.config'),
    babelrc: false,
    browserslistConfigFile: false,
    // As in the phone bundle, `engine` selects the few syntax transforms that Hermes needs.
    caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' },
  };

  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/components', '<rootDir>/lib', '<rootDir>/tests'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      ...expoPreset.transformIgnorePatterns,
      '/node_modules/react-native-(paper|screens|svg)/lib/commonjs/',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    clearMocks: true,
  };
}

function createScreenProject(platform, testMatch) {
  const project = createAppProject(platform, platform);
  return {
    ...project,
    testMatch,
    setupFilesAfterEnv: [...project.setupFilesAfterEnv, '<rootDir>/tests/support/setupScreens.js'],
    // expo-router/testing-library installs reanimated's mock, which the bottom sheet cannot run on.
    moduleNameMapper: { '^react-native-reanimated/mock$': '<rootDir>/tests/support/mocks/reanimated.js' },
  };
}

module.exports = {
  // With an empty cache, the first screen test transforms most of the app.
  testTimeout: 120_000,
  testSequencer: '<rootDir>/tests/support/sequencer.js',
  maxWorkers: '100%',
  projects: [
    {
      ...createAppProject('unit', 'ios'),
      testMatch: ['<rootDir>/lib/**/*.test.js', '<rootDir>/tests/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/tests/screens/', '<rootDir>/tests/convergence/'],
    },
    {
      displayName: 'convergence',
      roots: ['<rootDir>/tests/convergence'],
      globalSetup: '<rootDir>/tests/convergence/globalSetup.js',
      globalTeardown: '<rootDir>/tests/convergence/globalTeardown.js',
      setupFiles: ['<rootDir>/tests/convergence/setup.js'],
      // get-port is published only as an ES module.
      transformIgnorePatterns: ['/node_modules/(?!get-port/)'],
    },
    createScreenProject('ios', ['<rootDir>/tests/screens/**/*.test.js', '!**/android.test.js']),
    createScreenProject('android', ['<rootDir>/tests/screens/android.test.js']),
  ],
};
