function createTransform(platform) {
  return { '\\.[jt]sx?$': ['<rootDir>/test/support/transformer.js', { platform }] };
}

const baseProject = {
  // Jest's sandbox intercepts every read of a global, unless it is listed here.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/dev/dist/'],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/failOnConsoleOutput.js',
    '<rootDir>/test/support/limitStackTraces.js',
  ],
};

const nodeProject = {
  ...baseProject,
  testEnvironment: 'node',
  transform: createTransform(),
  transformIgnorePatterns: ['/node_modules/(?!@scure/)'],
};

function createPhoneProject(platform) {
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.jsx', '<rootDir>/src/services/**/*.test.js'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/mockNativeModules.js',
      '<rootDir>/test/support/cacheReactNativeExports.js',
    ],
    setupFilesAfterEnv: [...baseProject.setupFilesAfterEnv, '<rootDir>/test/support/resetBeforeEach.js'],
    moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/test/support/TestIcon.jsx' },
    transform: createTransform(platform),
    transformIgnorePatterns: [
      '/node_modules/.*/lib/commonjs/.*\\.js$',
      '/node_modules/(?!react-native|@react-native|expo|@expo|@react-navigation|@sentry/react-native|@scure/|standard-navigation)',
    ],
  };
}

module.exports = {
  // The default of one worker fewer than there are cores would leave a two-core machine with one.
  maxWorkers: '100%',
  // The first test of a run also pays for transforming React Native.
  testTimeout: 60_000,
  // Jest would otherwise list every test of a run that has one file, such as the emulator suite.
  verbose: false,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,functions,dev,bench}/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/', '\\.timezone\\.test\\.js$'],
    },
    { ...nodeProject, displayName: 'timezone', testMatch: ['<rootDir>/src/**/*.timezone.test.js'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['<rootDir>/test/**/*.test.js'],
    },
  ],
};
