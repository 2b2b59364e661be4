import { commitEntry } from '../../src/sync/commitEntry';
import { decryptDocument } from '../../src/sync/documents';
import { createNodeCrypto } from '../support/nodeCrypto';
import { buildAnswerChange, buildChange } from '../support/syncHousehold';
import { createEmulatorBackend, disconnectClients } from './support/emulatorBackend';

afterAll(disconnectClients);

const crypto = createNodeCrypto();

/** Resolves with the commit context of each member of a Pro household. */
async function connectCouple() {
  const proFields = { entitlement: 'pro', entitlementExpiresAt: new Date('2999-01-01') };
  const { householdId, memberIds, connectDatabase } = await createEmulatorBackend(proFields);
  const keyContext = { crypto, householdId, householdKey: crypto.getRandomBytes(32), keyVersion: 1 };
  return memberIds.map((userId) => ({ ...keyContext, userId, database: connectDatabase(userId) }));
}

function buildEntry(change, editTime = 1) {
  return { id: crypto.createId(), editTime, changes: [{ ...change, isCreation: true }] };
}

test('accepts a replay of a create-only record', async () => {
  const [alex] = await connectCouple();
  const entry = buildEntry(buildChange('confirmations', 'payment', { amount: 60_00 }));
  await commitEntry(entry, alex);

  const [document] = await commitEntry(entry, alex);

  expect(document).toMatchObject({ receivedAt: expect.any(Number), edits: [{ fields: { amount: 60_00 } }] });
});

describe('after both members have answered', () => {
  async function commitBothAnswers() {
    const [alex, sam] = await connectCouple();
    const alexEntry = buildEntry(buildAnswerChange(sam.userId, 'A house'));
    await commitEntry(alexEntry, alex);
    await commitEntry(buildEntry(buildAnswerChange(alex.userId, 'A boat')), sam);
    return { alex, sam, alexEntry };
  }

  test('the partner can read the answer', async () => {
    const { alex, sam } = await commitBothAnswers();
    const address = { collection: 'answers', recordId: 'question', ownerId: alex.userId };

    const document = await sam.database.getDocument(sam.householdId, address);

    expect(decryptDocument(document, sam).edits).toMatchObject([{ fields: { text: 'A house' } }]);
  });

  test('a replay of the answer is accepted', async () => {
    const { alex, alexEntry } = await commitBothAnswers();

    await expect(commitEntry(alexEntry, alex)).resolves.toHaveLength(1);
  });

  test('a changed answer is refused', async () => {
    const { alex, sam } = await commitBothAnswers();
    const changedEntry = buildEntry(buildAnswerChange(sam.userId, 'A garden'), 2);

    await expect(commitEntry(changedEntry, alex)).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});
