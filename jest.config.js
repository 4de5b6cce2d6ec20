// A zone with daylight saving time. Assigning TZ inside a test has no effect.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  // A cold transform cache makes the first render of each worker slow.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{domain,pose,storage,stores,theme}/**/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/{acceptance,components,device}/**/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpAppTests.ts'],
      moduleNameMapper: {
        // Metro bundles the source. In the CommonJS build Babel misses the gestures' worklets.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
    },
  ],
};
