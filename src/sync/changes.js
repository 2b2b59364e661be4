import { ANSWERS_COLLECTION, isProCollection, SYNCED_COLLECTIONS } from './collections';

const RECORD_ID_PATTERN = /^[A-Za-z0-9-]{1,200}$/;
const METADATA_NAMES = ['id', 'createdBy', 'createdAt', 'updatedBy', 'updatedAt', 'receivedAt', 'isPending'];

export function getRecordPath({ collection, recordId }) {
  return `${collection}/${recordId}`;
}

/**
 * Returns a JSON copy of `changes` with one change per record, so that memory holds exactly what is stored.
 * Throws on a change that the server could never accept.
 */
export function normalizeChanges(changes) {
  const proChangeCount = changes.filter((change) => isProCollection(change.collection)).length;
  if (proChangeCount > 0 && proChangeCount < changes.length) {
    throw new Error('changes mixes free and Pro collections: a lapsed entitlement would block both');
  }

  const changesByPath = new Map();
  for (const change of JSON.parse(JSON.stringify(changes))) {
    validateChange(change);
    const path = getRecordPath(change);
    const earlierFields = changesByPath.get(path)?.fields;
    changesByPath.set(path, { ...change, fields: { ...earlierFields, ...change.fields } });
  }
  return [...changesByPath.values()];
}

function validateChange({ collection, recordId, recipientId, fields }) {
  if (!SYNCED_COLLECTIONS.includes(collection)) {
    throw new Error(`Unknown collection "${collection}"`);
  }
  if (typeof recordId !== 'string' || !RECORD_ID_PATTERN.test(recordId)) {
    throw new Error(`recordId "${recordId}" in ${collection} does not match ${RECORD_ID_PATTERN}`);
  }
  if (collection === ANSWERS_COLLECTION && !recipientId) {
    throw new Error(`A change to ${collection} requires recipientId`);
  }
  const reservedName = METADATA_NAMES.find((name) => name in fields);
  if (reservedName) {
    throw new Error(`Field name "${reservedName}" in ${collection} is reserved for record metadata`);
  }
}
