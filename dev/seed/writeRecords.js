import { Timestamp } from 'firebase-admin/firestore';

import { normalizeChanges } from '../../src/sync/changes';
import { ANSWERS_COLLECTION } from '../../src/sync/collections';
import { encryptDocument } from '../../src/sync/documents';
import { mergeEdits } from '../../src/sync/edits';
import { createNodeCrypto } from '../../test/support/nodeCrypto';
import { adminFirestore } from '../backend/admin';

const crypto = createNodeCrypto();

/** Returns one document per record and owner. The first change to a record creates it. */
function buildDocuments(actions) {
  const changes = actions.flatMap(({ changes: actionChanges, userId, time }) =>
    normalizeChanges(actionChanges).map((change) => ({ ...change, ownerId: userId, time })),
  );
  const documentsByPath = new Map();
  const createdRecordPaths = new Set();

  for (const { collection, recordId, ownerId, recipientId, time, fields } of changes) {
    const recordPath = `${collection}/${recordId}`;
    // The two answers to a question share a record id, but are never merged.
    const isCreation = collection === ANSWERS_COLLECTION || !createdRecordPaths.has(recordPath);
    createdRecordPaths.add(recordPath);

    const documentPath = `${recordPath}_${ownerId}`;
    const edit = { time, actionId: crypto.createId(), isCreation, fields };
    const edits = mergeEdits(documentsByPath.get(documentPath)?.edits ?? [], [edit]);
    documentsByPath.set(documentPath, { collection, recordId, ownerId, recipientId, edits });
  }
  return documentsByPath;
}

/** Encrypts and stores the `actions` of a `PlanBuilder`, as their authors' phones would have. */
export async function writeRecords({ householdId, householdKey }, actions) {
  const context = { crypto, householdId, householdKey, keyVersion: 1 };
  const batch = adminFirestore.batch();

  for (const [documentPath, document] of buildDocuments(actions)) {
    const { collection, ...fields } = encryptDocument(document, context);
    // A future `updatedAt` would move the listeners' cursor past the writes that follow.
    const updatedAt = Timestamp.fromMillis(Math.min(document.edits.at(-1).time, Date.now()));
    batch.set(adminFirestore.doc(`households/${householdId}/${documentPath}`), { ...fields, updatedAt });
  }
  await batch.commit();
}
