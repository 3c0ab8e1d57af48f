// Date tests must not depend on the machine's time zone.
process.env.TZ = 'Europe/Paris';

/** Packages published as ES modules or JSX, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@formatjs',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts', '<rootDir>/tests/setupWebSocket.ts'],
    moduleNameMapper: { '\\.svg$': '<rootDir>/tests/FakeSvg.ts' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    clearMocks: true,
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  // The first test of a file includes the transformation of the whole app.
  testTimeout: 300_000,
  maxWorkers: '100%',
  // Each test file loads the whole app again, and a worker with a large heap exits too slowly.
  workerIdleMemoryLimit: '1GB',
  // Component tests (.tsx) run on both phone presets. Pure logic (.ts) needs only one.
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['**/*.test.tsx']),
  ],
};
