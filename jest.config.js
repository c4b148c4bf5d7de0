// Set before the workers start, so that every test has the same local midnight.
process.env.TZ = 'Asia/Tokyo';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};

/** Packages that ship untranspiled source or ES modules only. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'markdown-it',
  'get-east-asian-width',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    transform: { '\\.mp3$': '<rootDir>/test/support/audioTransformer.js' },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.ts'],
    moduleNameMapper,
    transformIgnorePatterns,
  };
}

// *.test.ts files need no React Native and run once; *.test.tsx files run on both phone presets.
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      setupFilesAfterEnv: ['<rootDir>/test/support/setupNode.ts'],
      testMatch: ['<rootDir>/{src,scripts,test}/**/*.test.ts'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
