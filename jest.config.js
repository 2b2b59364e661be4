const nodeProject = {
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!@scure/)'],
};

function createPhoneProject(platform) {
  return {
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
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,functions,dev}/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['<rootDir>/test/{rules,functions,sync}/**/*.test.js'],
    },
  ],
};
