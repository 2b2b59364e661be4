import { normalizeChanges } from '../../src/sync/changes';
import { ANSWERS_COLLECTION } from '../../src/sync/collections';
import { encryptDocument } from '../../src/sync/documents';
import { mergeEdits } from '../../src/sync/edits';
import { createNodeCrypto } from '../../test/support/nodeCrypto';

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
  return [...documentsByPath.values()];
}

/** Returns the server documents that the `actions` of a `PlanBuilder` produce, oldest first. */
export function encryptActions(actions, { householdId, householdKey }) {
  const context = { crypto, householdId, householdKey, keyVersion: 1 };
  return buildDocuments(actions)
    .map((document) => ({ ...encryptDocument(document, context), updatedAt: document.edits.at(-1).time }))
    .sort((first, second) => first.updatedAt - second.updatedAt);
}
