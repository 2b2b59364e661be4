import { revokeSessions } from '../../functions/accounts/sessions';
import { getOutcome } from './support/outcomes';
import { createTestServer, createUser, WRAPPED_KEY } from './support/testServer';

const OVERSIZED_TEXT = 'A'.repeat(1_000_000);

const server = createTestServer();

describe('authorization', () => {
  const CALLS_REQUIRING_ACCOUNT = [
    ['createHousehold', { householdId: 'household-1' }],
    ['createInvite', {}],
    ['storeInviteKey', { code: 'ABCDEF', wrappedKey: WRAPPED_KEY }],
    ['joinHousehold', { code: 'ABCDEF' }],
    ['eraseInviteKey', { code: 'ABCDEF' }],
    ['leaveHousehold', {}],
    ['setEntitlement', {}],
  ];
  const CALLS_REQUIRING_SESSION = [...CALLS_REQUIRING_ACCOUNT, ['deleteAccount', {}]];

  test.each(CALLS_REQUIRING_SESSION)('%s refuses a signed-out caller', async (name, data) => {
    expect(await getOutcome(server.call(name, null, data))).toBe('unauthenticated');
  });

  test.each(CALLS_REQUIRING_SESSION)('%s refuses a revoked session', async (name, data) => {
    const user = await createUser();
    await revokeSessions(server.dependencies, user.uid);

    expect(await getOutcome(server.call(name, user, data))).toBe('sessionRevoked');
  });

  test.each(CALLS_REQUIRING_ACCOUNT)('%s refuses the token of a deleted account', async (name, data) => {
    const user = await createUser();
    await server.call('deleteAccount', user);

    expect(await getOutcome(server.call(name, user, data))).toBe('sessionRevoked');
  });
});

describe('arguments', () => {
  test.each([
    ['requestEmailCode', 'no data', null],
    ['requestEmailCode', 'a list of addresses', { email: ['sam@example.com'] }],
    ['requestEmailCode', 'an oversized email', { email: OVERSIZED_TEXT }],
    ['requestEmailCode', 'an oversized language', { email: 'sam@example.com', language: OVERSIZED_TEXT }],
    ['verifyEmailCode', 'a numeric code', { email: 'sam@example.com', code: 123456 }],
    ['verifyEmailCode', 'a code of 7 digits', { email: 'sam@example.com', code: '1234567' }],
    ['createHousehold', 'an empty householdId', { householdId: '' }],
    ['createHousehold', 'a path as householdId', { householdId: 'a/debts/b' }],
    ['createHousehold', 'an oversized householdId', { householdId: OVERSIZED_TEXT }],
    ['createHousehold', 'an entitlement', { householdId: 'household-1', entitlement: 'pro' }],
    ['createInvite', 'a string as data', 'household-1'],
    ['storeInviteKey', 'an empty wrappedKey', { code: 'ABCDEF', wrappedKey: '' }],
    ['storeInviteKey', 'a wrappedKey that is not base64', { code: 'ABCDEF', wrappedKey: 'not base64!' }],
    ['storeInviteKey', 'an oversized wrappedKey', { code: 'ABCDEF', wrappedKey: OVERSIZED_TEXT }],
    ['joinHousehold', 'an oversized code', { code: OVERSIZED_TEXT }],
    ['joinHousehold', 'a string as replaceSoloHousehold', { code: 'ABCDEF', replaceSoloHousehold: 'false' }],
    ['eraseInviteKey', 'a missing code', {}],
    ['setEntitlement', 'an unknown store', { purchase: { store: 'web', reference: '1000' } }],
    [
      'setEntitlement',
      'an oversized reference',
      { purchase: { store: 'appStore', reference: OVERSIZED_TEXT } },
    ],
    ['leaveHousehold', 'a uid', { uid: 'other-user' }],
    ['deleteAccount', 'a uid', { uid: 'other-user' }],
  ])('%s refuses %s', async (name, _, data) => {
    expect(await getOutcome(server.call(name, await createUser(), data))).toBe('invalidArgument');
  });

  test('are checked before the session, which costs a database read', async () => {
    const call = server.call('joinHousehold', null, { code: OVERSIZED_TEXT });

    expect(await getOutcome(call)).toBe('invalidArgument');
  });

  test('accepts null for a callable that takes no arguments', async () => {
    expect(await getOutcome(server.call('leaveHousehold', await createUser(), null))).toBe('ok');
  });
});
