import { randomUUID } from 'node:crypto';

import { createEmailAddress } from '../../dev/seed/seedUser';
import { dumpHousehold, readFields, seedRecord } from './support/documents';
import { countOutcomes } from './support/outcomes';
import { createTestServer, createUser, getWrongCode, UNKNOWN_CODE } from './support/testServer';

// These tests run concurrently because the emulator takes seconds to time out two conflicting transactions.
const server = createTestServer();

function callSimultaneously(callCount, sendCall) {
  return countOutcomes(Array.from({ length: callCount }, sendCall));
}

test.concurrent('admits one of 20 simultaneous joins', async () => {
  const { creator, householdPath } = await server.createSoloHousehold();
  const code = await server.issueInvite(creator);
  const users = await Promise.all(Array.from({ length: 20 }, () => createUser()));

  const counts = await countOutcomes(users.map((user) => server.call('joinHousehold', user, { code })));

  expect(counts).toEqual({ ok: 1, householdFull: 19 });
  expect((await readFields(householdPath)).memberIds).toHaveLength(2);
});

test.concurrent('checks at most 10 of 30 simultaneous invite guesses', async () => {
  const user = await createUser();

  const counts = await callSimultaneously(30, () =>
    server.call('joinHousehold', user, { code: UNKNOWN_CODE }),
  );

  expect(counts.rateLimited).toBeGreaterThanOrEqual(20);
});

test.concurrent('checks only 5 of 20 simultaneous e-mail code guesses', async () => {
  const email = createEmailAddress();
  const code = getWrongCode(await server.requestCode(email));

  const counts = await callSimultaneously(20, () => server.call('verifyEmailCode', null, { email, code }));

  expect(counts).toEqual({ ok: 0, codeMismatch: 5, tooManyAttempts: 15 });
});

test.concurrent('accepts one of two simultaneous uses of an e-mail code', async () => {
  const email = createEmailAddress();
  const code = await server.requestCode(email);

  const counts = await callSimultaneously(2, () => server.call('verifyEmailCode', null, { email, code }));

  expect(counts).toEqual({ ok: 1, codeExpired: 1 });
});

test.concurrent('accepts at most 5 of 20 simultaneous code requests', async () => {
  const email = createEmailAddress();

  const counts = await callSimultaneously(20, () => server.call('requestEmailCode', null, { email }));

  expect(counts.ok).toBeLessThanOrEqual(5);
});

test.concurrent('creates one of two simultaneous households for a user', async () => {
  const user = await createUser();

  const counts = await callSimultaneously(2, () =>
    server.call('createHousehold', user, { householdId: randomUUID() }),
  );

  expect(counts).toEqual({ ok: 1, alreadyInHousehold: 1 });
});

test.concurrent('deletes the household when both members leave simultaneously', async () => {
  const { creator, partner, householdPath } = await server.createFullHousehold();
  await seedRecord(`${householdPath}/debts`, partner);

  await Promise.all([server.call('leaveHousehold', creator), server.call('leaveHousehold', partner)]);

  expect(await dumpHousehold(householdPath)).toEqual({});
});
