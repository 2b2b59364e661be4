import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { getRecordPath, readDocument, writeOwnRecord } from './support/requests';
import {
  connectClients,
  createClient,
  disconnectClients,
  seedHousehold,
  writeAsServer,
} from './support/rulesEnvironment';

let householdPath;
let member;

beforeAll(connectClients);
afterAll(disconnectClients);

beforeEach(async () => {
  ({ householdPath, member } = await seedHousehold());
  await writeAsServer(`users/${member.uid}`, { minAuthTime: 1000 });
});

describe.each([
  ['reading the user', (client) => readDocument(client, `users/${client.uid}`)],
  ['reading the household', (client) => readDocument(client, householdPath)],
  ['reading a record', (client) => readDocument(client, getRecordPath(`${householdPath}/debts`, client))],
  ['writing a record', (client) => writeOwnRecord(client, `${householdPath}/debts`)],
])('%s', (_, sendRequest) => {
  test('allows an auth_time equal to minAuthTime', async () => {
    await assertSucceeds(sendRequest(createClient({ uid: member.uid, authTime: 1000 })));
  });

  test('denies an auth_time before minAuthTime', async () => {
    await assertFails(sendRequest(createClient({ uid: member.uid, authTime: 999 })));
  });
});
