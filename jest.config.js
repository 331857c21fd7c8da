// Packages that are published only as ES modules or as untranspiled source.
const untranspiled = [
  '@?react-native',
  '@react-navigation',
  '@exodus',
  '@gorhom',
  '@material',
  '@op-engineering',
  '@shopify',
  'entities',
  'fuzzysort',
  'image-meta',
  'lucide-react-native',
  'marked',
  'standard-navigation',
];

const shared = {
  roots: ['<rootDir>/__tests__'],
  testEnvironment: '<rootDir>/__tests__/support/sqliteEnvironment.js',
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')}))`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/phone/'],
      transform: {
        '\\.(ts|m?js)$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
    },
    {
      ...shared,
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/phone/**/*.test.{ts,tsx}'],
      transform: { '\\.mjs$': 'babel-jest' },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/__tests__/support/phoneSetup.js',
      ],
    },
  ],
};
