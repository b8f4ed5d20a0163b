const sharedProjectConfig = {
  roots: ['<rootDir>/app', '<rootDir>/components', '<rootDir>/lib', '<rootDir>/tests'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  clearMocks: true,
};

function createScreenProject(platform) {
  return {
    ...sharedProjectConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
    setupFilesAfterEnv: [
      ...sharedProjectConfig.setupFilesAfterEnv,
      '<rootDir>/tests/support/setupScreens.js',
    ],
    // expo-router/testing-library installs reanimated's mock, which the bottom sheet cannot run on.
    moduleNameMapper: { '^react-native-reanimated/mock$': '<rootDir>/tests/support/mocks/reanimated.js' },
  };
}

module.exports = {
  // The first screen test of a run transforms the whole app.
  testTimeout: 120_000,
  maxWorkers: '100%',
  // A worker's heap grows with each screen test file, and one worker may run half of them.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedProjectConfig,
      displayName: 'unit',
      preset: 'jest-expo/ios',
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
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
