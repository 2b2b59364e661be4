import { CREATE_ONLY_COLLECTIONS, RECORD_COLLECTIONS } from '../domain/collections';

/** Written and cached like the record collections, but read on demand: the rules deny listeners. */
export const ANSWERS_COLLECTION = 'answers';

export const SYNCED_COLLECTIONS = [...RECORD_COLLECTIONS, ANSWERS_COLLECTION];

const PRO_COLLECTIONS = ['agreements', 'agreementResponses', 'questions', ANSWERS_COLLECTION, 'scenarios'];

/** Whether the security rules accept writes to `collection` only from a Pro household. */
export function isProCollection(collection) {
  return PRO_COLLECTIONS.includes(collection);
}

export function isCreateOnlyCollection(collection) {
  return CREATE_ONLY_COLLECTIONS.includes(collection);
}
