const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'three',
  'msw',
  'rettime',
  'until-async',
  '@open-draft',
];

module.exports = {
  // The first test of a suite that renders screens also pays for transforming them.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^msw/node$': require.resolve('msw/node'),
      '^@react-three/fiber$': '@react-three/fiber/native',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  })),
};
