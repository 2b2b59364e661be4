import { readFirebaseConfig, readOperatorConfig } from './config';

const FIREBASE_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
};
const OPERATOR_VARIABLES = {
  EXPO_PUBLIC_OPERATOR_NAME: 'Example Ltd',
  EXPO_PUBLIC_OPERATOR_ADDRESS: '1 Example Street',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
};

beforeEach(() => {
  Object.assign(process.env, FIREBASE_VARIABLES, OPERATOR_VARIABLES);
});

test('reads the app options from the environment', () => {
  expect(readFirebaseConfig().appOptions).toEqual({
    apiKey: 'api-key',
    projectId: 'project-id',
    appId: 'app-id',
  });
});

test('reads the operator from the environment', () => {
  expect(readOperatorConfig()).toEqual({
    name: 'Example Ltd',
    address: '1 Example Street',
    supportEmail: 'support@example.com',
  });
});

test.each([
  ...Object.keys(FIREBASE_VARIABLES).map((name) => [name, readFirebaseConfig]),
  ...Object.keys(OPERATOR_VARIABLES).map((name) => [name, readOperatorConfig]),
])('names %s when it is empty', (name, readConfig) => {
  Object.assign(process.env, { [name]: '' });

  expect(readConfig).toThrow(name);
});
