module.exports = {
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testTimeout: 60_000,
  globalSetup: '<rootDir>/test/support/globalSetup.ts',
  transform: { '\\.[jt]s$': ['babel-jest', { rootMode: 'upward' }] },
  transformIgnorePatterns: ['/node_modules/(?!(@noble|@scure|kysely)/)'],
};
