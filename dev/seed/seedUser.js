import { randomUUID } from 'node:crypto';

import { adminAuth } from '../backend/admin';

const PASSWORD = 'fresh-start';

/** Returns an address that no other test uses. */
export function createEmailAddress() {
  return `user-${randomUUID().slice(-12)}@example.com`;
}

/** Creates a verified password account with no household, and resolves to `{ id, email, password }`. */
export async function seedUser(email = createEmailAddress()) {
  const { uid } = await adminAuth.createUser({ email, password: PASSWORD, emailVerified: true });
  return { id: uid, email, password: PASSWORD };
}
