import { adminAuth } from '../../dev/backend/admin';
import { createEmailAddress } from '../../dev/seed/seedUser';
import { MINUTE_MS } from '../../functions/shared/durations';
import { RATE_LIMITS } from '../../functions/shared/rateLimits';
import { getOutcome, repeatCall } from './support/outcomes';
import { createTestServer, createUser, getWrongCode } from './support/testServer';

let server;

beforeEach(() => {
  server = createTestServer();
});

afterEach(() => jest.restoreAllMocks());

function verifyCode(email, code) {
  return server.call('verifyEmailCode', null, { email, code });
}

async function signInWithCode(email) {
  return verifyCode(email, await server.requestCode(email));
}

describe('checking the code', () => {
  let email;
  let code;
  let wrongCode;

  beforeEach(async () => {
    email = createEmailAddress();
    code = await server.requestCode(email);
    wrongCode = getWrongCode(code);
  });

  test('ignores the case of the address and surrounding spaces', async () => {
    expect(await getOutcome(verifyCode(` ${email.toUpperCase()} `, code))).toBe('ok');
  });

  test.each([
    [10 * MINUTE_MS - 1, 'ok'],
    [10 * MINUTE_MS, 'codeExpired'],
  ])('after %i ms the outcome is %s', async (elapsedMs, expectedOutcome) => {
    server.advanceClock(elapsedMs);

    expect(await getOutcome(verifyCode(email, code))).toBe(expectedOutcome);
  });

  test('refuses the code for another address', async () => {
    expect(await getOutcome(verifyCode(createEmailAddress(), code))).toBe('codeExpired');
  });

  test('refuses a code that a newer one replaced', async () => {
    await server.requestCode(email);

    expect(await getOutcome(verifyCode(email, code))).toBe('codeMismatch');
  });

  test.each([
    [4, 'ok'],
    [5, 'tooManyAttempts'],
  ])(
    'after %i wrong attempts the outcome for the right code is %s',
    async (attemptCount, expectedOutcome) => {
      await repeatCall(attemptCount, () => verifyCode(email, wrongCode));

      expect(await getOutcome(verifyCode(email, code))).toBe(expectedOutcome);
    },
  );

  test('accepts a new code after the previous one was locked', async () => {
    await repeatCall(6, () => verifyCode(email, wrongCode));

    expect(await getOutcome(signInWithCode(email))).toBe('ok');
  });

  test('limits the guesses of one IP address across e-mail addresses', async () => {
    jest.replaceProperty(RATE_LIMITS.codeGuessesPerIp, 'maxCount', 2);
    await repeatCall(2, () => verifyCode(createEmailAddress(), wrongCode));

    expect(await getOutcome(verifyCode(email, code))).toBe('rateLimited');
  });

  test('limits by the last X-Forwarded-For entry, which the caller cannot set', async () => {
    jest.replaceProperty(RATE_LIMITS.codeGuessesPerIp, 'maxCount', 1);
    const data = { email, code: wrongCode };
    const sendGuess = (addresses) =>
      getOutcome(server.call('verifyEmailCode', null, data, { 'x-forwarded-for': addresses }));
    await sendGuess('192.0.2.1');

    expect(await sendGuess('192.0.2.2, 192.0.2.1')).toBe('rateLimited');
    expect(await sendGuess('192.0.2.1, 192.0.2.3')).toBe('codeMismatch');
  });
});

describe('the account', () => {
  test('is created verified for a new address', async () => {
    const email = createEmailAddress();

    const reply = await signInWithCode(email);

    expect(reply).toEqual({ token: expect.any(String), wasPasswordReplaced: false });
    expect(await adminAuth.getUserByEmail(email)).toMatchObject({ emailVerified: true });
  });

  test('keeps its other sessions if it was already verified', async () => {
    const user = await createUser({ emailVerified: true });

    await signInWithCode(user.email);

    expect(await getOutcome(server.call('leaveHousehold', user))).toBe('ok');
  });

  test('loses its other sessions if it was unverified', async () => {
    const user = await createUser({ emailVerified: false });

    await signInWithCode(user.email);

    expect(await getOutcome(server.call('leaveHousehold', user))).toBe('sessionRevoked');
  });

  test('loses a session begun in the same second', async () => {
    const user = await createUser({ emailVerified: false });
    const authTime = Math.floor(server.dependencies.clock.now() / 1000);

    await signInWithCode(user.email);

    expect(await getOutcome(server.call('leaveHousehold', { ...user, authTime }))).toBe('sessionRevoked');
  });

  test('has its password replaced only by the first code', async () => {
    const { email } = await createUser({ emailVerified: false });

    const replies = [await signInWithCode(email), await signInWithCode(email)];

    expect(replies.map((reply) => reply.wasPasswordReplaced)).toEqual([true, false]);
  });

  test('is secured by the next sign-in after an interruption', async () => {
    const user = await createUser({ emailVerified: false });
    jest.spyOn(adminAuth, 'revokeRefreshTokens').mockRejectedValueOnce(new Error('interrupted'));
    await expect(signInWithCode(user.email)).rejects.toThrow('interrupted');

    await signInWithCode(user.email);

    expect(await getOutcome(server.call('leaveHousehold', user))).toBe('sessionRevoked');
  });
});
