import { BulkWriter } from 'firebase-admin/firestore';

import { dumpHousehold, readFields, seedRecord } from './support/documents';
import { getOutcome, repeatCall } from './support/outcomes';
import { createTestServer, createUser } from './support/testServer';

const server = createTestServer();

let creator;
let partner;
let householdId;
let householdPath;

beforeEach(async () => {
  ({ creator, partner, householdId, householdPath } = await server.createFullHousehold());
});

afterEach(() => jest.restoreAllMocks());

test('ends the membership of the caller', async () => {
  await server.call('leaveHousehold', partner);

  expect(await readFields(householdPath)).toMatchObject({ memberIds: [creator.uid] });
  expect(await readFields(`users/${partner.uid}`)).toMatchObject({ householdId: null });
});

test('keeps the records of the caller for the remaining member', async () => {
  const debtPath = await seedRecord(`${householdPath}/debts`, partner);

  await server.call('leaveHousehold', partner);

  expect(await readFields(debtPath)).toMatchObject({ payload: 'ciphertext' });
});

test('erases the wrapped key of an outstanding invite', async () => {
  await server.issueInvite(partner);

  await server.call('leaveHousehold', partner);

  expect(await readFields(`${householdPath}/inviteKeys/current`)).toBeUndefined();
});

test('lets a new partner join afterwards', async () => {
  const newPartner = await createUser();
  await server.call('leaveHousehold', creator);

  await server.call('joinHousehold', newPartner, { code: await server.issueInvite(partner) });

  expect(await readFields(householdPath)).toMatchObject({ memberIds: [partner.uid, newPartner.uid] });
});

test('succeeds when repeated', async () => {
  expect(await repeatCall(2, () => server.call('leaveHousehold', partner))).toEqual(['ok', 'ok']);
});

test('deletes the household when the last member leaves', async () => {
  await seedRecord(`${householdPath}/debts`, partner);
  await server.call('leaveHousehold', partner);

  await server.call('leaveHousehold', creator);

  expect(await dumpHousehold(householdPath)).toEqual({});
});

test('keeps the id of the household reserved while one of its records remains', async () => {
  await seedRecord(`${householdPath}/debts`, creator);
  await server.call('leaveHousehold', partner);
  jest.spyOn(BulkWriter.prototype, 'delete').mockRejectedValueOnce(new Error('interrupted'));
  await expect(server.call('leaveHousehold', creator)).rejects.toThrow('1 delete failed');

  expect(await getOutcome(server.call('createHousehold', partner, { householdId }))).toBe('invalidArgument');
});
