import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, getDocs } from 'firebase/firestore';

import { RECORD_COLLECTIONS } from '../../src/domain/collections';
import { writeOwnRecord } from './support/requests';
import {
  ACTIVE_PRO,
  connectClients,
  disconnectClients,
  EXPIRED_PRO,
  FREE,
  seedHousehold,
  writeAsServer,
} from './support/rulesEnvironment';

const PRO_COLLECTIONS = ['agreements', 'agreementResponses', 'questions', 'scenarios'];
const FREE_COLLECTIONS = RECORD_COLLECTIONS.filter((name) => !PRO_COLLECTIONS.includes(name));

beforeAll(connectClients);
afterAll(disconnectClients);

test.each(FREE_COLLECTIONS)('a free household can create %s', async (name) => {
  const { householdPath, member } = await seedHousehold(FREE);

  await assertSucceeds(writeOwnRecord(member, `${householdPath}/${name}`));
});

test.each(PRO_COLLECTIONS)('a Pro household can create %s', async (name) => {
  const { householdPath, member } = await seedHousehold(ACTIVE_PRO);

  await assertSucceeds(writeOwnRecord(member, `${householdPath}/${name}`));
});

describe.each([
  ['a free household', FREE],
  ['an expired Pro household', EXPIRED_PRO],
])('%s', (_, tier) => {
  async function seedLapsedRecord(name) {
    const { householdPath, member } = await seedHousehold(ACTIVE_PRO);
    await writeOwnRecord(member, `${householdPath}/${name}`);
    await writeAsServer(householdPath, tier);
    return { collectionPath: `${householdPath}/${name}`, member };
  }

  test.each(PRO_COLLECTIONS)('can read %s', async (name) => {
    const { collectionPath, member } = await seedLapsedRecord(name);

    const snapshot = await getDocs(collection(member.firestore, collectionPath));

    expect(snapshot.size).toBe(1);
  });

  test.each(PRO_COLLECTIONS)('cannot create %s', async (name) => {
    const { householdPath, member } = await seedHousehold(tier);

    await assertFails(writeOwnRecord(member, `${householdPath}/${name}`));
  });

  test.each(['questions', 'scenarios'])('cannot update %s', async (name) => {
    const { collectionPath, member } = await seedLapsedRecord(name);

    await assertFails(writeOwnRecord(member, collectionPath, { payload: 'edited' }));
  });

  test('cannot create answers', async () => {
    const { householdPath, member, partner } = await seedHousehold(tier);

    await assertFails(writeOwnRecord(member, `${householdPath}/answers`, { recipientId: partner.uid }));
  });
});
