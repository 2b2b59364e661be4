import { ServiceError } from '../services/ServiceError';
import { isCreateOnlyCollection } from './collections';
import { decryptDocument, encryptDocument } from './documents';
import { buildEdit, mergeEdits } from './edits';

/**
 * Merges `entry` into the user's own server documents in one transaction, and resolves with those
 * documents, decrypted. Committing an entry a second time writes nothing.
 */
export async function commitEntry(entry, context) {
  const { database, householdId, userId } = context;
  const addresses = entry.changes.map(({ collection, recordId }) => ({
    collection,
    recordId,
    ownerId: userId,
  }));
  let committedDocuments;

  await database.updateDocuments(householdId, addresses, (encryptedDocuments) => {
    const writes = [];
    committedDocuments = entry.changes.map((change, index) => {
      const storedDocument = encryptedDocuments[index] && decryptDocument(encryptedDocuments[index], context);
      const edits = applyEdit(storedDocument, buildEdit(entry, change));
      // Rewriting an unchanged document could be refused: it may have become immutable.
      if (edits === storedDocument?.edits) return storedDocument;

      const document = { ...addresses[index], receivedAt: null, status: 'readable', edits };
      writes.push(encryptDocument({ ...document, recipientId: change.recipientId }, context));
      return document;
    });
    return writes;
  });
  return committedDocuments;
}

/** Returns the edits of `document` after `edit`, or the identical array if `edit` changes nothing. */
function applyEdit(document, edit) {
  if (!document || document.status === 'deleted') return [edit];
  if (document.status !== 'readable') throw new ServiceError(document.status);

  const isSameAction = ({ actionId }) => actionId === edit.actionId;
  if (document.edits.some(isSameAction)) return document.edits;

  if (isCreateOnlyCollection(document.collection)) {
    if (JSON.stringify(document.edits[0].fields) === JSON.stringify(edit.fields)) return document.edits;
    throw new ServiceError('alreadyExists');
  }

  const mergedEdits = mergeEdits(document.edits, [edit]);
  return mergedEdits.some(isSameAction) ? mergedEdits : document.edits;
}
