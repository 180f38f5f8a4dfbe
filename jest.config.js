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
    // Only the entry, the native adapters, and the sheets and bars around a screen differ by platform.
    {
      ...createProject('android'),
      testMatch: [
        '<rootDir>/test/*.test.tsx',
        '<rootDir>/src/{components,features/onAir}/**/*.test.tsx',
        '**/platform/**/*.test.{ts,tsx}',
      ],
    },
    // Checks android/ and ios/ without an SDK.
    { displayName: 'native', roots: ['<rootDir>/test/native'] },
  ],
};
