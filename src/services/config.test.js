import { readFirebaseConfig } from './config';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
};

beforeEach(() => {
  Object.assign(process.env, VARIABLES);
});

test('reads the app options from the environment', () => {
  expect(readFirebaseConfig().appOptions).toEqual({
    apiKey: 'api-key',
    projectId: 'project-id',
    appId: 'app-id',
  });
});

test.each(Object.keys(VARIABLES))('names %s when it is empty', (name) => {
  Object.assign(process.env, { [name]: '' });

  expect(readFirebaseConfig).toThrow(name);
});
