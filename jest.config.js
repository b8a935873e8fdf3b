const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  testPathIgnorePatterns: ['/node_modules/', '\\.deno\\.test\\.ts$'],
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@shared/(.*)$': '<rootDir>/supabase/functions/_shared/$1',
    '^(expo-sqlite|expo-crypto)$': '<rootDir>/dev/node/$1.ts',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|standard-navigation|pitchy|geolib|fast-check|pure-rand))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  testTimeout: 120_000,
  // Tests that render run as both phones; the rest run once.
  projects: [project('ios', ['**/*.test.ts?(x)']), project('android', ['**/*.test.tsx'])],
};
