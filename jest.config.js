function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/test'],
    resolver: '<rootDir>/test/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|jest-expo|@react-navigation|standard-navigation|@sentry/react-native|@legendapp|@noble|@notifee|@reduxjs|immer|lucide-react-native|pbf|react-redux|redux-remember))',
    ],
  };
}

module.exports = {
  maxWorkers: 2,
  // The first render of a run also compiles the React Native modules that load lazily.
  testTimeout: 120_000,
  projects: [
    { ...createProject('ios'), testPathIgnorePatterns: ['<rootDir>/test/native/'] },
    // Only components and native adapters differ by platform.
    { ...createProject('android'), testMatch: ['**/*.test.tsx', '**/platform/**/*.test.ts'] },
    // Checks android/ and ios/ without an SDK.
    { displayName: 'native', roots: ['<rootDir>/test/native'] },
  ],
};
