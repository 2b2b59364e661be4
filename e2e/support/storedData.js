import { adminAuth, adminFirestore } from '../../dev/backend/admin';

const BASE64_RUN_PATTERN = /[A-Za-z0-9+/]{24,}={0,2}/g;

/** Appends the decoding of each base64 run in `text`, so that encoding cannot pass for encryption. */
function appendDecodedBase64(text) {
  const runs = text.match(BASE64_RUN_PATTERN) ?? [];
  return [text, ...runs.map((run) => Buffer.from(run, 'base64').toString())].join('\n');
}

/** Resolves to the Admin SDK reference of the household that the account `email` belongs to. */
export async function findHouseholdRef(email) {
  const { uid } = await adminAuth.getUserByEmail(email);
  const user = await adminFirestore.doc(`users/${uid}`).get();
  return adminFirestore.doc(`households/${user.get('householdId')}`);
}

/** Resolves to the documents of every collection directly below `parent`: `adminFirestore` or a document. */
export async function listChildDocuments(parent) {
  const collections = await parent.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap((snapshot) => snapshot.docs);
}

/** Resolves to the paths and data, as text, of every top-level document and those below `householdRef`. */
export async function dumpFirestore(householdRef) {
  const documents = [
    ...(await listChildDocuments(adminFirestore)),
    ...(await listChildDocuments(householdRef)),
  ];
  return appendDecodedBase64(
    JSON.stringify(documents.map((document) => [document.ref.path, document.data()])),
  );
}

/** Resolves to the keys and values, as text, of the phone's AsyncStorage and key store. */
export async function dumpPhoneStorage(page) {
  return appendDecodedBase64(await page.evaluate(() => Object.entries(localStorage).flat().join('\n')));
}
