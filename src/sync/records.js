import { isCreateOnlyCollection } from './collections';
import { compareEdits } from './edits';

/**
 * Merges the members' `documents` of one record field by field; the newest edit wins. Returns null until
 * the creating edit is present, so a record never appears with only some of its fields.
 */
export function mergeDocuments(recordId, documents) {
  const ownedEdits = [];
  let receivedAt = null;
  for (const document of documents) {
    for (const edit of document.edits) ownedEdits.push({ edit, ownerId: document.ownerId });
    if (document.receivedAt !== null) receivedAt = Math.max(receivedAt ?? 0, document.receivedAt);
  }
  ownedEdits.sort((first, second) => compareEdits(first.edit, second.edit));

  const creation = ownedEdits.find(({ edit }) => edit.isCreation);
  if (!creation) return null;
  const newest = ownedEdits[ownedEdits.length - 1];

  return Object.assign({}, ...ownedEdits.map(({ edit }) => edit.fields), {
    id: recordId,
    createdBy: creation.ownerId,
    createdAt: creation.edit.time,
    updatedBy: newest.ownerId,
    updatedAt: newest.edit.time,
    receivedAt,
    isPending: documents.some((document) => document.isPending),
  });
}

/**
 * Returns the records that the `documents` with one `recordId` stand for. Create-only documents are never
 * merged: the oldest keeps `recordId`, and another member's becomes the record `{recordId}-{ownerId}`.
 */
export function buildRecords(collection, recordId, documents) {
  if (documents.length === 1 || !isCreateOnlyCollection(collection)) {
    const record = mergeDocuments(recordId, documents);
    return record ? [record] : [];
  }

  return documents
    .filter((document) => document.edits.length > 0)
    .sort((first, second) => compareEdits(first.edits[0], second.edits[0]))
    .map((document, index) =>
      mergeDocuments(index === 0 ? recordId : `${recordId}-${document.ownerId}`, [document]),
    );
}
