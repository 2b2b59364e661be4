import { Timestamp } from 'firebase-admin/firestore';

import { adminFirestore } from '../backend/admin';
import { encryptActions } from './encryptActions';

// A request is limited to 10 MiB.
const BATCH_SIZE = 2000;

/** Encrypts and stores the `actions` of a `PlanBuilder`, as their authors' phones would have. */
export async function writeRecords({ householdId, householdKey }, actions) {
  const documents = encryptActions(actions, { householdId, householdKey });

  while (documents.length > 0) {
    const batch = adminFirestore.batch();
    for (const { collection, ...fields } of documents.splice(0, BATCH_SIZE)) {
      const path = `households/${householdId}/${collection}/${fields.recordId}_${fields.ownerId}`;
      // A future `updatedAt` would move the listeners' cursor past the writes that follow.
      const updatedAt = Timestamp.fromMillis(Math.min(fields.updatedAt, Date.now()));
      batch.set(adminFirestore.doc(path), { ...fields, updatedAt });
    }
    await batch.commit();
  }
}
