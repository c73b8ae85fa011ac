const sharedConfig = {
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/tests'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@shared/(.*)$': '<rootDir>/server/src/shared/$1',
    '^@tests/(.*)$': '<rootDir>/tests/$1',
    '^axios$': 'axios/dist/node/axios.cjs',
  },
};

function createNativeProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    globalSetup: '<rootDir>/tests/support/compileStyles.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNative.js'],
    testMatch: ['<rootDir>/tests/{screens,platform}/**/*.test.{ts,tsx}'],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      // The starter content in server/ imports TypeScript files by their .js names.
      moduleNameMapper: { ...sharedConfig.moduleNameMapper, '^(\\..+)\\.js$': ['$1.ts', '$1.js'] },
      testMatch: ['<rootDir>/tests/{config,domain,db,sync,services,reports,utils}/**/*.test.ts'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
