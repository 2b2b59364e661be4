const baseProject = {
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/dev/dist/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.js'],
};

const nodeProject = {
  ...baseProject,
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!@scure/)'],
};

function createPhoneProject(platform) {
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.jsx', '<rootDir>/src/services/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mockNativeModules.js'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!react-native|@react-native|expo|@expo|@react-navigation|@sentry/react-native|@scure/|standard-navigation)',
    ],
  };
}

module.exports = {
  // The default of one worker fewer than there are cores would leave a two-core machine with one.
  maxWorkers: '100%',
  // The first test of a run also pays for transforming React Native, or for starting a function.
  testTimeout: 60_000,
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
      testMatch: ['<rootDir>/test/{rules,functions,sync}/**/*.test.js'],
    },
  ],
};
