// Neither UTC nor Bogotá, so that a dependency on the phone's time zone fails a test.
process.env.TZ = 'Europe/Madrid';

// Packages that publish ES modules or untranspiled source, by name prefix.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@notifee',
  '@react-native',
  '@reduxjs',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/e2e/acceptance'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/e2e/acceptance/harness/jestSetup.ts'],
    // The Node build of axios can reach a real server.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // With an empty cache, the first test of a run also transforms the whole app.
  testTimeout: 300_000,
};
