import { randomUUID } from 'node:crypto';

import { readFields } from './support/documents';
import { getOutcome } from './support/outcomes';
import { createTestServer, createUser } from './support/testServer';

const server = createTestServer();

function createHousehold(user, householdId = randomUUID()) {
  return server.call('createHousehold', user, { householdId });
}

test('creates a free household with the caller as its only member', async () => {
  const { creator, householdPath } = await server.createSoloHousehold();

  expect(await readFields(householdPath)).toEqual({
    memberIds: [creator.uid],
    createdBy: creator.uid,
    entitlement: 'free',
    entitlementExpiresAt: null,
    subscription: null,
    keyVersion: 1,
  });
});

test('records the household on the user', async () => {
  const { creator, householdId } = await server.createSoloHousehold();

  expect(await readFields(`users/${creator.uid}`)).toEqual({ householdId, createdAt: expect.anything() });
});

test('keeps the partner when the call is repeated', async () => {
  const { creator, partner, householdId, householdPath } = await server.createFullHousehold();

  await createHousehold(creator, householdId);

  expect(await readFields(householdPath)).toMatchObject({ memberIds: [creator.uid, partner.uid] });
});

test('refuses the id of another household', async () => {
  const { householdId } = await server.createSoloHousehold();

  expect(await getOutcome(createHousehold(await createUser(), householdId))).toBe('invalidArgument');
});
