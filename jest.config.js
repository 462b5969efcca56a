const UNTRANSPILED = [
  '.*react-native.*',
  '@?expo.*',
  'victory.*',
  '@shopify',
  'standard-navigation',
  'intl-pluralrules',
];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{screens,services/device}/**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED.join('|')})/)`,
    '/node_modules/@react-native/babel-preset/',
    // Plain JavaScript already, and the slowest file to transform.
    '/ReactFabric-dev.js$',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  // By default Jest leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/support/zoneEnvironment.js',
      testMatch: ['<rootDir>/test/{domain,i18n,theme,services,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['/services/device/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/logicSetup.ts'],
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
