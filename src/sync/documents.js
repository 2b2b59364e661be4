import { decryptText, encryptText } from '../services/secretbox';
import { ServiceError } from '../services/ServiceError';

const PAYLOAD_FORMAT_VERSION = 1;

/** In base64 characters. The security rules enforce the same limit. */
const MAX_PAYLOAD_LENGTH = 200_000;

function getDocumentPath(householdId, { collection, recordId, ownerId }) {
  return `households/${householdId}/${collection}/${recordId}_${ownerId}`;
}

/** Returns the server's form of a document. Throws a ServiceError with code 'tooLarge' past the limit. */
export function encryptDocument(document, { crypto, householdId, householdKey, keyVersion }) {
  const { collection, recordId, ownerId, recipientId, edits } = document;
  const path = getDocumentPath(householdId, document);
  const plaintext = JSON.stringify({ formatVersion: PAYLOAD_FORMAT_VERSION, path, edits });
  const payload = encryptText(plaintext, householdKey, crypto);
  if (payload.length > MAX_PAYLOAD_LENGTH) throw new ServiceError('tooLarge');

  return { collection, recordId, ownerId, keyVersion, payload, ...(recipientId && { recipientId }) };
}

/**
 * Returns `{ collection, recordId, ownerId, receivedAt, status, edits }`. `status` is 'readable',
 * 'deleted' (a tombstone), 'unreadable' or 'newerFormat'; only a readable document has edits.
 */
export function decryptDocument(encryptedDocument, { householdId, householdKey }) {
  const { collection, recordId, ownerId, updatedAt, payload } = encryptedDocument;
  const { status, edits = [] } = decryptPayload(
    payload,
    householdKey,
    getDocumentPath(householdId, encryptedDocument),
  );
  return { collection, recordId, ownerId, receivedAt: updatedAt, status, edits };
}

function decryptPayload(payload, householdKey, expectedPath) {
  if (payload === null) return { status: 'deleted' };

  const content = parsePayload(payload, householdKey);
  if (content?.formatVersion > PAYLOAD_FORMAT_VERSION) return { status: 'newerFormat' };
  if (content?.path !== expectedPath || !Array.isArray(content.edits)) return { status: 'unreadable' };
  return { status: 'readable', edits: content.edits };
}

function parsePayload(payload, householdKey) {
  try {
    const plaintext = decryptText(payload, householdKey);
    return plaintext === null ? null : JSON.parse(plaintext);
  } catch {
    return null;
  }
}
