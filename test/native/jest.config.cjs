const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset')

const SOURCE = '\\.[jt]sx?$'
/** React Native is written in Flow, and Expo's modules expect Expo's own compiler settings. */
const NEEDS_BABEL = `/node_modules/(react-native/|@react-native|expo).*${SOURCE}`
/** Without the device adapters. They hold no component, and Babel would keep their `import()`, which Jest cannot run. */
const APP_SOURCE = `/mobile/src/(?!device/.*\\.ts$).*${SOURCE}`

const withExpoPreset = (caller) => [
  'babel-jest',
  { caller, presets: ['babel-preset-expo'], babelrc: false, configFile: false },
]

function project({ transform: { [SOURCE]: babel, ...assets }, watchPlugins: _watch, ...preset }) {
  const { caller } = babel[1]
  return {
    ...preset,
    testMatch: ['<rootDir>/**/*.native.tsx'],
    // Without jest-expo's own set-up, whose empty mocks would answer for any module that has no fake here.
    setupFiles: ['@react-native/jest-preset/jest/setup.js', 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/setup.ts'],
    transform: {
      [NEEDS_BABEL]: withExpoPreset(caller),
      // With React Compiler, as Metro builds it, so that a screen that goes stale on a phone goes stale here.
      [APP_SOURCE]: withExpoPreset({ ...caller, supportsReactCompiler: true }),
      '\\.(m?js|tsx?)$': ['<rootDir>/transform.cjs', { platform: caller.platform }],
      ...assets,
    },
    transformIgnorePatterns: ['/node_modules/(core-js|sql\\.js|react|react-test-renderer|@babel|@testing-library)/'],
  }
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  globalSetup: '<rootDir>/startBackend.ts',
  globalTeardown: '<rootDir>/stopBackend.ts',
  // The first launch also compiles React Native, and one test opens every screen.
  testTimeout: 900_000,
}
