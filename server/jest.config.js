module.exports = {
  // The tests also load the app's purchase code, which needs the repository's Babel configuration.
  rootDir: '..',
  roots: ['<rootDir>/server/test'],
  testTimeout: 60_000,
  globalSetup: '<rootDir>/server/test/support/globalSetup.ts',
  transformIgnorePatterns: ['/node_modules/(?!(@noble|@scure|cookie|kysely)/)'],
};
