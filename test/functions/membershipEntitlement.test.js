import { randomUUID } from 'node:crypto';

import { readFields } from './support/documents';
import { createTestServer } from './support/testServer';

const server = createTestServer();

let subscriber;
let partner;
let householdPath;

beforeEach(async () => {
  ({ creator: subscriber, partner, householdPath } = await server.createFullHousehold());
  await server.purchasePro(subscriber);
});

describe.each(['leaveHousehold', 'deleteAccount'])('%s', (name) => {
  test('by the subscriber makes the household free', async () => {
    await server.call(name, subscriber);

    expect(await readFields(householdPath)).toMatchObject({ entitlement: 'free', subscription: null });
  });

  test('by the partner keeps the household Pro', async () => {
    await server.call(name, partner);

    expect(await readFields(householdPath)).toMatchObject({ entitlement: 'pro' });
  });
});

describe('a subscriber who left', () => {
  beforeEach(() => server.call('leaveHousehold', subscriber));

  test('creates a Pro household', async () => {
    const { householdId } = await server.call('createHousehold', subscriber, { householdId: randomUUID() });

    expect(await readFields(`households/${householdId}`)).toMatchObject({ entitlement: 'pro' });
  });

  test('makes the household that they join Pro', async () => {
    const solo = await server.createSoloHousehold();

    await server.call('joinHousehold', subscriber, { code: await server.issueInvite(solo.creator) });

    expect(await readFields(solo.householdPath)).toMatchObject({ entitlement: 'pro' });
  });
});
