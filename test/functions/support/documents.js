import { adminFirestore } from '../../../dev/backend/admin';

/** Resolves to the fields of the document at `path`, or undefined. */
export async function readFields(path) {
  const snapshot = await adminFirestore.doc(path).get();
  return snapshot.data();
}

/** Resolves to the fields of the household and of every document under it, keyed by path. */
export async function dumpHousehold(householdPath) {
  const householdRef = adminFirestore.doc(householdPath);
  const snapshots = [await householdRef.get()];
  for (const collectionRef of await householdRef.listCollections()) {
    snapshots.push(...(await collectionRef.get()).docs);
  }
  const existingSnapshots = snapshots.filter((snapshot) => snapshot.exists);
  return Object.fromEntries(existingSnapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

/** Writes a record document of `owner` and resolves to its path. */
export async function seedRecord(collectionPath, owner, recordId = 'record-1') {
  const path = `${collectionPath}/${recordId}_${owner.uid}`;
  const fields = {
    recordId,
    ownerId: owner.uid,
    keyVersion: 1,
    updatedAt: new Date(0),
    payload: 'ciphertext',
  };
  await adminFirestore.doc(path).set(fields);
  return path;
}
