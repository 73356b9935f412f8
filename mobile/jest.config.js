const { availableParallelism } = require('node:os');

const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    clearMocks: true,
    globalSetup: '<rootDir>/test/setup/startServers.ts',
    globalTeardown: '<rootDir>/test/setup/stopServers.ts',
    setupFilesAfterEnv: ['<rootDir>/test/setup/configureTests.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
    // The preset has no working XMLHttpRequest, so requests use axios's Node build.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  // Each worker has a server process of its own.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // Jest gives a worker 500 ms to exit, which on a busy machine is too short to free a large heap.
  workerIdleMemoryLimit: '600MB',
  testTimeout: 120_000,
  projects: [
    createProject('android', ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('ios', ['<rootDir>/{test/acceptance,src/native}/**/*.test.{ts,tsx}']),
  ],
};
