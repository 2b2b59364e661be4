import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDocs, query, where } from 'firebase/firestore';

import {
  buildRecordDocument,
  getRecordPath,
  readDocument,
  writeDocument,
  writeOwnRecord,
} from './support/requests';
import {
  ACTIVE_PRO,
  connectClients,
  createClient,
  disconnectClients,
  EXPIRED_PRO,
  seedHousehold,
  writeAsServer,
} from './support/rulesEnvironment';

let householdPath;
let answersPath;
let member;
let partner;

beforeAll(connectClients);
afterAll(disconnectClients);

beforeEach(async () => {
  ({ householdPath, member, partner } = await seedHousehold(ACTIVE_PRO));
  answersPath = `${householdPath}/answers`;
});

function writeAnswer(author, recipient, overrides) {
  return writeOwnRecord(author, answersPath, { recipientId: recipient.uid, ...overrides });
}

function readAnswer(reader, author) {
  return readDocument(reader, getRecordPath(answersPath, author));
}

async function replacePartner() {
  const laterPartner = createClient();
  await writeAsServer(householdPath, { memberIds: [member.uid, laterPartner.uid] });
  return laterPartner;
}

describe('before anyone has answered', () => {
  test('allows a member to read their own missing answer', async () => {
    await assertSucceeds(readAnswer(member, member));
  });

  test('allows two simultaneous answers', async () => {
    await assertSucceeds(Promise.all([writeAnswer(member, partner), writeAnswer(partner, member)]));
  });

  test('denies answering for the partner', async () => {
    const fields = buildRecordDocument(partner, { recipientId: member.uid });

    await assertFails(writeDocument(member, getRecordPath(answersPath, partner), fields));
  });

  test('denies an answer by an outsider', async () => {
    await assertFails(writeAnswer(createClient(), member));
  });

  test('denies an answer addressed to its author', async () => {
    await assertFails(writeAnswer(member, member));
  });

  test('denies an answer addressed to an outsider', async () => {
    await assertFails(writeAnswer(member, createClient()));
  });

  test('denies an answer with no recipientId', async () => {
    await assertFails(writeOwnRecord(member, answersPath));
  });
});

describe('after one member has answered', () => {
  beforeEach(() => writeAnswer(member, partner));

  test('allows the author to read the answer', async () => {
    await assertSucceeds(readAnswer(member, member));
  });

  test('allows the author to edit the answer', async () => {
    await assertSucceeds(writeAnswer(member, partner, { payload: 'edited' }));
  });

  test('denies the author an edit after a lapse', async () => {
    await writeAsServer(householdPath, EXPIRED_PRO);

    await assertFails(writeAnswer(member, partner, { payload: 'edited' }));
  });

  test('denies the partner a get', async () => {
    await assertFails(readAnswer(partner, member));
  });

  test('denies the partner an unfiltered query', async () => {
    await assertFails(getDocs(collection(partner.firestore, answersPath)));
  });

  test('denies the partner a query by recipientId', async () => {
    const answers = collection(partner.firestore, answersPath);

    await assertFails(getDocs(query(answers, where('recipientId', '==', partner.uid))));
  });

  test('denies a partner who answered a different question', async () => {
    const fields = buildRecordDocument(partner, { recordId: 'record-2', recipientId: member.uid });
    await writeDocument(partner, `${answersPath}/record-2_${partner.uid}`, fields);

    await assertFails(readAnswer(partner, member));
  });

  test('denies changing the recipient', async () => {
    const laterPartner = await replacePartner();

    await assertFails(writeAnswer(member, laterPartner));
  });
});

describe('after both members have answered', () => {
  beforeEach(async () => {
    await writeAnswer(member, partner);
    await writeAnswer(partner, member);
  });

  test('allows each to read the answer of the other', async () => {
    await assertSucceeds(Promise.all([readAnswer(member, partner), readAnswer(partner, member)]));
  });

  test('allows reading after a lapse', async () => {
    await writeAsServer(householdPath, EXPIRED_PRO);

    await assertSucceeds(readAnswer(member, partner));
  });

  test('denies an edit', async () => {
    await assertFails(writeAnswer(member, partner, { payload: 'edited' }));
  });

  test('denies a delete', async () => {
    await assertFails(deleteDoc(doc(member.firestore, getRecordPath(answersPath, member))));
  });

  test('denies a former partner', async () => {
    await replacePartner();

    await assertFails(readAnswer(partner, member));
  });

  test('denies a later partner both answers, even after answering', async () => {
    const laterPartner = await replacePartner();
    await writeAnswer(laterPartner, member);

    await assertFails(readAnswer(laterPartner, member));
    await assertFails(readAnswer(laterPartner, partner));
  });

  test('denies the answer of a later partner to a member who addressed someone else', async () => {
    const laterPartner = await replacePartner();
    await writeAnswer(laterPartner, member);

    await assertFails(readAnswer(member, laterPartner));
  });
});
