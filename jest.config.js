const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@exodus/bytes',
  '@lobehub',
  '@shopify/flash-list',
  'standard-navigation',
  'lucide-react-native',
  'markdown-it',
  'entities',
  'linkify-it',
  'get-east-asian-width',
  'remend',
  // refractor and its dependencies
  'refractor',
  'hast',
  'parse-entities',
  'character-',
  'decode-named-character-reference',
  'is-(alpha|decimal|hexadecimal)',
  'property-information',
  '(comma|space)-separated-tokens',
]

const sharedOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // remend exports only an `import` condition, which Jest's resolver does not match.
    '^remend$': '<rootDir>/node_modules/remend/dist/index.js',
  },
  modulePathIgnorePatterns: ['<rootDir>/bench/'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
}

function createPhoneProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-native-modules.ts'],
    testMatch,
  }
}

module.exports = {
  // The first route test compiles the whole app when the transform cache is empty.
  testTimeout: 120_000,
  // A worker with a larger heap takes longer to exit than Jest allows, which prints a warning.
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
    },
    createPhoneProject('ios', ['<rootDir>/{src,test}/**/*.test.tsx']),
    createPhoneProject('android', ['<rootDir>/test/**/*.test.tsx']),
  ],
}
