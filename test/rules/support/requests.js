import { doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';

export function readDocument(client, path) {
  return getDoc(doc(client.firestore, path));
}

export function writeDocument(client, path, fields) {
  return setDoc(doc(client.firestore, path), fields);
}

export function buildRecordDocument(owner, overrides) {
  return {
    recordId: 'record-1',
    ownerId: owner.uid,
    keyVersion: 1,
    updatedAt: serverTimestamp(),
    payload: 'ciphertext',
    ...overrides,
  };
}

export function getRecordPath(collectionPath, owner) {
  return `${collectionPath}/record-1_${owner.uid}`;
}

export function writeOwnRecord(client, collectionPath, overrides) {
  return writeDocument(client, getRecordPath(collectionPath, client), buildRecordDocument(client, overrides));
}
