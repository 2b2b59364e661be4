import { ServiceError } from './ServiceError';

// Every other Firestore code is transient: no connection, a timeout, contention or an outage.
const SERVICE_CODES_BY_FIRESTORE_CODE = {
  'permission-denied': 'permissionDenied',
  unauthenticated: 'unauthenticated',
  'invalid-argument': 'invalidArgument',
};

export function convertError(error) {
  if (error instanceof ServiceError) return error;
  return new ServiceError(SERVICE_CODES_BY_FIRESTORE_CODE[error.code] ?? 'unreachable', { cause: error });
}

export function throwServiceError(error) {
  throw convertError(error);
}

/** Returns the fields of `snapshot` with timestamps in milliseconds, or null if it has no document. */
export function convertSnapshot(snapshot) {
  if (!snapshot.exists()) return null;
  const fields = snapshot.data();
  for (const [name, value] of Object.entries(fields)) {
    // The full and Lite SDKs each have their own Timestamp class.
    if (value?.toMillis) fields[name] = Math.floor(value.toMillis());
  }
  return fields;
}

/** Like `convertSnapshot`, and adds the name of the collection that holds the document. */
export function convertRecordSnapshot(snapshot) {
  const fields = convertSnapshot(snapshot);
  return fields && { ...fields, collection: snapshot.ref.parent.id };
}
