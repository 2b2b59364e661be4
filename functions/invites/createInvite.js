import { Timestamp } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';

import { requireHouseholdRef } from '../households/membership.js';
import { DAY_MS } from '../shared/durations.js';
import { enforceRateLimit } from '../shared/rateLimits.js';
import { generateCode } from '../shared/serverCrypto.js';
import { findInviteRef, getInviteKeyRef, hashInviteCode } from './inviteDocuments.js';

// Omits the look-alikes I, O, 0 and 1.
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 6;
const SALT_BYTES = 16;
const LIFETIME_MS = 7 * DAY_MS;
const RETENTION_AFTER_EXPIRY_MS = 90 * DAY_MS;

async function generateUnusedCode(dependencies) {
  let code;
  do {
    code = generateCode(CODE_ALPHABET, CODE_LENGTH);
  } while (await findInviteRef(dependencies, code));
  return code;
}

/** Revokes the household's previous invite. The new one admits nobody until `storeInviteKey`. */
export async function createInvite(dependencies, caller) {
  const { firestore, clock } = dependencies;
  await enforceRateLimit(dependencies, 'invitesPerUser', caller.uid);

  const code = await generateUnusedCode(dependencies);
  const codeHash = hashInviteCode(dependencies, code);
  const salt = randomBytes(SALT_BYTES).toString('base64');
  const expiresAt = Timestamp.fromMillis(clock.now() + LIFETIME_MS);
  const deleteAt = Timestamp.fromMillis(expiresAt.toMillis() + RETENTION_AFTER_EXPIRY_MS);

  await firestore.runTransaction(async (transaction) => {
    const householdRef = await requireHouseholdRef(firestore, transaction, caller.uid);
    const inviteRef = householdRef.collection('invites').doc(codeHash);
    transaction.create(inviteRef, { codeHash, salt, usedBy: null, expiresAt, deleteAt });
    transaction.set(getInviteKeyRef(householdRef), { codeHash, encryptedKey: null, expiresAt });
  });
  return { code, salt, expiresAt: expiresAt.toMillis() };
}
