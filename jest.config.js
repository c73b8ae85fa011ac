const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
  '^axios$': 'axios/dist/node/axios.cjs',
};

module.exports = {
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/src', '<rootDir>/tests'],
      testMatch: ['<rootDir>/tests/{domain,db,sync,services,utils}/**/*.test.ts'],
      moduleNameMapper,
    },
  ],
};
