const ESM_PACKAGES = [
  '[^/]*react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'standard-navigation',
  'kysely',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
  'fast-check',
  'pure-rand',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`,
  '/node_modules/@react-native/babel-preset/',
  '/node_modules/react-native-(reanimated|worklets)/plugin/',
];

const setupFilesAfterEnv = ['<rootDir>/test/failOnConsoleOutput.ts'];

// A zone with daylight saving time, so that local and UTC dates differ.
process.env.TZ = 'Europe/Berlin';

/** Code that imports no React Native module runs once, in plain Node. */
const nodeProject = {
  displayName: 'node',
  setupFiles: ['<rootDir>/test/polyfills.ts'],
  testMatch: ['<rootDir>/src/{domain,database}/**/*.test.ts', '<rootDir>/test/{integration,config}/**/*.test.ts'],
  setupFilesAfterEnv,
  transformIgnorePatterns,
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: [
      '<rootDir>/src/{components,features,i18n,launch,platform,queries,ui}/**/*.test.{ts,tsx}',
      '<rootDir>/test/{acceptance,screens}/**/*.test.{ts,tsx}',
    ],
    setupFiles: ['<rootDir>/test/polyfills.ts', '<rootDir>/test/setup.ts'],
    setupFilesAfterEnv,
    // lucide-react-native resolves to .mjs, which the preset does not transform.
    transform: { '\\.mjs$': require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000, // The first renderRouter call transforms the whole app when the cache is cold.
  workerIdleMemoryLimit: '1GB', // Each test file that renders the app loads it again.
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
};
