import { DAY_MS } from '../../functions/shared/durations';
import { RATE_LIMITS } from '../../functions/shared/rateLimits';
import { dumpHousehold, readFields } from './support/documents';
import { getOutcome, repeatCall } from './support/outcomes';
import { createTestServer, createUser, WRAPPED_KEY } from './support/testServer';

const server = createTestServer();

let creator;
let householdPath;

beforeEach(async () => {
  ({ creator, householdPath } = await server.createSoloHousehold());
});

afterEach(() => jest.restoreAllMocks());

function readInviteKey() {
  return readFields(`${householdPath}/inviteKeys/current`);
}

describe('createInvite', () => {
  test('returns a six-character code that expires in 7 days', async () => {
    expect(await server.call('createInvite', creator)).toEqual({
      code: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
      salt: expect.stringMatching(/^[A-Za-z0-9+/]{22}==$/),
      expiresAt: server.dependencies.clock.now() + 7 * DAY_MS,
    });
  });

  test('sets the TTL field of the wrapped key to the expiry', async () => {
    const { expiresAt } = await server.call('createInvite', creator);

    expect((await readInviteKey()).expiresAt.toMillis()).toBe(expiresAt);
  });

  test('erases the wrapped key of the previous invite', async () => {
    await server.issueInvite(creator);

    await server.call('createInvite', creator);

    expect(await readInviteKey()).toMatchObject({ encryptedKey: null });
  });

  test('limits the invites of one user', async () => {
    jest.replaceProperty(RATE_LIMITS.invitesPerUser, 'maxCount', 1);

    expect(await repeatCall(2, () => server.call('createInvite', creator))).toEqual(['ok', 'rateLimited']);
  });
});

describe('storeInviteKey', () => {
  function storeInviteKey(user, code) {
    return server.call('storeInviteKey', user, { code, wrappedKey: WRAPPED_KEY });
  }

  test('stores neither the code nor the wrapped key as received', async () => {
    const code = await server.issueInvite(creator);

    const dump = JSON.stringify(await dumpHousehold(householdPath));

    expect(dump).not.toContain(code);
    expect(dump).not.toContain(WRAPPED_KEY);
  });

  test('refuses a code that a newer invite replaced', async () => {
    const { code } = await server.call('createInvite', creator);
    await server.call('createInvite', creator);

    expect(await getOutcome(storeInviteKey(creator, code))).toBe('inviteRevoked');
  });

  test('refuses the code of another household', async () => {
    const { code } = await server.call('createInvite', creator);
    const otherHousehold = await server.createSoloHousehold();

    expect(await getOutcome(storeInviteKey(otherHousehold.creator, code))).toBe('inviteRevoked');
  });
});

describe('eraseInviteKey', () => {
  test('deletes the wrapped key', async () => {
    const code = await server.issueInvite(creator);

    await server.call('eraseInviteKey', creator, { code });

    expect(await readInviteKey()).toBeUndefined();
  });

  test('succeeds when repeated', async () => {
    const code = await server.issueInvite(creator);

    expect(await repeatCall(2, () => server.call('eraseInviteKey', creator, { code }))).toEqual(['ok', 'ok']);
  });

  test('keeps the wrapped key of a newer invite', async () => {
    const code = await server.issueInvite(creator);
    await server.issueInvite(creator);

    await server.call('eraseInviteKey', creator, { code });

    expect(await readInviteKey()).toMatchObject({ encryptedKey: expect.any(String) });
  });
});

test.each([
  ['createInvite', {}],
  ['storeInviteKey', { code: 'ABCDEF', wrappedKey: WRAPPED_KEY }],
  ['eraseInviteKey', { code: 'ABCDEF' }],
])('%s refuses a caller with no household', async (name, data) => {
  expect(await getOutcome(server.call(name, await createUser(), data))).toBe('notMember');
});
