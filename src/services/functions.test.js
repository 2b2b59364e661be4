import { httpsCallable } from 'firebase/functions';

import { createFunctionsService } from './functions';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

test.each([
  [{ code: 'functions/unavailable', details: { code: 'emailUnavailable' } }, 'emailUnavailable'],
  [{ code: 'functions/internal' }, 'unreachable'],
  [{ code: 'functions/deadline-exceeded' }, 'unreachable'],
  [{ code: 'functions/not-found' }, 'unknown'],
])('reports %j as %s', async (firebaseError, code) => {
  httpsCallable.mockReturnValue(() => Promise.reject(firebaseError));

  await expect(createFunctionsService({}).call('requestEmailCode')).rejects.toMatchObject({ code });
});
