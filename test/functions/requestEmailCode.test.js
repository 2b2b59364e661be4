import { createEmailAddress } from '../../dev/seed/seedUser';
import { DAY_MS, MINUTE_MS } from '../../functions/shared/durations';
import { RATE_LIMITS } from '../../functions/shared/rateLimits';
import { getEmailCodeRef } from '../../functions/signIn/emailCodes';
import { getOutcome, repeatCall } from './support/outcomes';
import { createTestServer, createUser } from './support/testServer';

const EMAIL = 'sam@example.com';

let server;

beforeEach(() => {
  server = createTestServer();
});

afterEach(() => jest.restoreAllMocks());

function requestEmailCode(email, language) {
  return server.call('requestEmailCode', null, { email, language });
}

test('sends the code to the trimmed, lower-case address', async () => {
  await requestEmailCode('\u00a0 Sam@Example.COM\n');

  expect(server.sentEmails).toMatchObject([{ to: 'sam@example.com' }]);
});

test('writes the e-mail in the requested language', async () => {
  await requestEmailCode(EMAIL, 'es');

  expect(server.sentEmails[0].subject).toMatch(/^\d{6} es tu código/);
});

test('gives the same reply whether or not the account exists', async () => {
  const { email } = await createUser();

  expect(await requestEmailCode(email)).toEqual(await requestEmailCode(createEmailAddress()));
});

test('stores only hashes of the address and the code', async () => {
  await requestEmailCode(EMAIL);

  const emailCode = await getEmailCodeRef(server.dependencies, EMAIL).get();

  expect({ id: emailCode.id, ...emailCode.data() }).toEqual({
    id: expect.stringMatching(/^[0-9a-f]{64}$/),
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    attemptCount: 0,
    expiresAt: expect.anything(),
  });
});

test.each([
  '',
  'sam',
  'sam@example',
  'sam@example.com, alex@example.com',
  'sam@example.com\nBcc: alex@example.com',
])('refuses the address %j', async (email) => {
  expect(await getOutcome(requestEmailCode(email))).toBe('invalidEmail');
});

describe('rate limits', () => {
  test('refuses the sixth request for an address, in any letter case', async () => {
    await repeatCall(5, () => requestEmailCode(EMAIL));

    expect(await getOutcome(requestEmailCode(EMAIL.toUpperCase()))).toBe('rateLimited');
    expect(server.sentEmails).toHaveLength(5);
  });

  test('accepts requests again after 15 minutes', async () => {
    await repeatCall(6, () => requestEmailCode(EMAIL));
    server.advanceClock(15 * MINUTE_MS);

    expect(await getOutcome(requestEmailCode(EMAIL))).toBe('ok');
  });

  test('sends an address at most 20 codes a day', async () => {
    const timeUntilMidnightMs = DAY_MS - (server.dependencies.clock.now() % DAY_MS);
    server.advanceClock(timeUntilMidnightMs);

    await repeatCall(21, () => {
      server.advanceClock(15 * MINUTE_MS);
      return requestEmailCode(EMAIL);
    });

    expect(server.sentEmails).toHaveLength(20);
  });

  test('limits one IP address across e-mail addresses', async () => {
    jest.replaceProperty(RATE_LIMITS.codeRequestsPerIp, 'maxCount', 2);

    const outcomes = await repeatCall(3, () => requestEmailCode(createEmailAddress()));

    expect(outcomes).toEqual(['ok', 'ok', 'rateLimited']);
  });
});
