import { DAY_MS } from '../../functions/shared/durations';
import { RATE_LIMITS } from '../../functions/shared/rateLimits';
import { dumpHousehold, readFields, seedRecord } from './support/documents';
import { getOutcome, repeatCall } from './support/outcomes';
import { createTestServer, createUser, UNKNOWN_CODE, WRAPPED_KEY } from './support/testServer';

let server;
let creator;
let householdId;
let householdPath;
let code;
let joiner;

beforeEach(async () => {
  server = createTestServer();
  ({ creator, householdId, householdPath } = await server.createSoloHousehold());
  code = await server.issueInvite(creator);
  joiner = await createUser();
});

afterEach(() => jest.restoreAllMocks());

function joinHousehold(user, overrides) {
  return server.call('joinHousehold', user, { code, ...overrides });
}

describe('a valid code', () => {
  test('makes the caller the second member', async () => {
    await joinHousehold(joiner);

    expect(await readFields(householdPath)).toMatchObject({ memberIds: [creator.uid, joiner.uid] });
    expect(await readFields(`users/${joiner.uid}`)).toMatchObject({ householdId });
  });

  test('returns the wrapped key and its salt', async () => {
    const invite = await server.call('createInvite', creator);
    await server.call('storeInviteKey', creator, { code: invite.code, wrappedKey: WRAPPED_KEY });

    const reply = await joinHousehold(joiner, { code: invite.code });

    expect(reply).toEqual({ householdId, wrappedKey: WRAPPED_KEY, salt: invite.salt });
  });

  test('is accepted in lower case with spaces and hyphens', async () => {
    const typedCode = ` ${code.slice(0, 3)} - ${code.slice(3)} `.toLowerCase();

    expect(await getOutcome(joinHousehold(joiner, { code: typedCode }))).toBe('ok');
  });

  test('gives the same reply when the call is repeated', async () => {
    const firstReply = await joinHousehold(joiner);

    expect(await joinHousehold(joiner)).toEqual(firstReply);
  });

  test('returns the key to a member of a full household', async () => {
    await joinHousehold(joiner);
    const unlockCode = await server.issueInvite(joiner);

    expect(await joinHousehold(creator, { code: unlockCode })).toMatchObject({ wrappedKey: WRAPPED_KEY });
  });
});

describe('refusals', () => {
  test('inviteUnknown for a code that was never issued', async () => {
    expect(await getOutcome(joinHousehold(joiner, { code: UNKNOWN_CODE }))).toBe('inviteUnknown');
  });

  test('inviteExpired after 7 days', async () => {
    server.advanceClock(7 * DAY_MS);

    expect(await getOutcome(joinHousehold(joiner))).toBe('inviteExpired');
  });

  test('inviteExpired after the TTL policy deleted the wrapped key', async () => {
    server.advanceClock(8 * DAY_MS);
    await server.dependencies.firestore.doc(`${householdPath}/inviteKeys/current`).delete();

    expect(await getOutcome(joinHousehold(joiner))).toBe('inviteExpired');
  });

  test('householdFull for a third person', async () => {
    await joinHousehold(joiner);

    expect(await getOutcome(joinHousehold(await createUser()))).toBe('householdFull');
  });

  test('inviteUsed for a code that another user redeemed', async () => {
    await joinHousehold(creator);

    expect(await getOutcome(joinHousehold(joiner))).toBe('inviteUsed');
  });

  test('inviteUsed for a former member who repeats their code', async () => {
    await joinHousehold(joiner);
    await server.call('leaveHousehold', joiner);

    expect(await getOutcome(joinHousehold(joiner))).toBe('inviteUsed');
  });

  test('inviteRevoked for a code that a newer invite replaced', async () => {
    await server.issueInvite(creator);

    expect(await getOutcome(joinHousehold(joiner))).toBe('inviteRevoked');
  });

  test('inviteRevoked for an invite whose key was never stored', async () => {
    const invite = await server.call('createInvite', creator);

    expect(await getOutcome(joinHousehold(joiner, { code: invite.code }))).toBe('inviteRevoked');
  });
});

describe('rate limits', () => {
  test('refuses a valid code after 10 wrong ones', async () => {
    await repeatCall(10, () => joinHousehold(joiner, { code: UNKNOWN_CODE }));

    expect(await getOutcome(joinHousehold(joiner))).toBe('rateLimited');
  });

  test('limits one IP address across accounts', async () => {
    jest.replaceProperty(RATE_LIMITS.joinsPerIp, 'maxCount', 2);
    await repeatCall(2, async () => joinHousehold(await createUser(), { code: UNKNOWN_CODE }));

    expect(await getOutcome(joinHousehold(joiner))).toBe('rateLimited');
  });
});

describe('a caller with another household', () => {
  test('must confirm replacing a solo household', async () => {
    const solo = await server.createSoloHousehold();

    expect(await getOutcome(joinHousehold(solo.creator))).toBe('soloHouseholdExists');
  });

  test('moves to the new household after confirming', async () => {
    const solo = await server.createSoloHousehold();

    await joinHousehold(solo.creator, { replaceSoloHousehold: true });

    expect(await readFields(`users/${solo.creator.uid}`)).toMatchObject({ householdId });
  });

  test('has the replaced household deleted', async () => {
    const solo = await server.createSoloHousehold();
    await seedRecord(`${solo.householdPath}/debts`, solo.creator);

    await joinHousehold(solo.creator, { replaceSoloHousehold: true });

    expect(await dumpHousehold(solo.householdPath)).toEqual({});
  });

  test('keeps the solo household if the code is refused', async () => {
    const solo = await server.createSoloHousehold();
    server.advanceClock(7 * DAY_MS);

    await getOutcome(joinHousehold(solo.creator, { replaceSoloHousehold: true }));

    expect(await readFields(solo.householdPath)).toMatchObject({ memberIds: [solo.creator.uid] });
  });

  test('cannot replace a shared household', async () => {
    const { partner } = await server.createFullHousehold();

    expect(await getOutcome(joinHousehold(partner, { replaceSoloHousehold: true }))).toBe(
      'alreadyInHousehold',
    );
  });
});
