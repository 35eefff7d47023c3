const UNCOMPILED =
  'react-native|@react-native|@react-navigation|standard-navigation|expo|@expo|@notifee|@shopify|uuid|country-flag-icons';

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: false,
          presets: [require.resolve('babel-preset-expo')],
          plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUp.ts'],
  };
}

// The first test of a fresh checkout also waits for React Native to be compiled.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
