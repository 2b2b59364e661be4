import { normalizeChanges } from '../../src/sync/changes';
import { encryptDocument } from '../../src/sync/documents';

/**
 * Returns the encrypted documents of one action by `ownerId` that creates the records in `changes`, without
 * reading the server. Each belongs at `households/{householdId}/{collection}/{recordId}_{ownerId}`, with
 * `collection` removed and `updatedAt` added. `context` is as for `encryptDocument`.
 */
export function buildEncryptedDocuments(changes, { ownerId, editTime, ...context }) {
  const actionId = context.crypto.createId();
  return normalizeChanges(changes).map((change) => {
    const edit = { time: editTime, actionId, isCreation: true, fields: change.fields };
    return encryptDocument({ ...change, ownerId, edits: [edit] }, context);
  });
}
