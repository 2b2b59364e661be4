import { z } from 'zod';

import { CallableError } from '../shared/CallableError.js';
import { computeKeyedHash } from '../shared/serverCrypto.js';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

/** An address as typed. `parseEmail` checks its syntax, so that the refusal has its own code. */
export const emailTextSchema = z.string().max(1000);

const emailSchema = z.email().max(254);

/** Returns the address in `text`, trimmed and in lower case, or throws `invalidEmail`. */
export function parseEmail(text) {
  const result = emailSchema.safeParse(text.trim().toLowerCase());
  if (!result.success) {
    throw new CallableError('invalidEmail', 'email is not a valid address');
  }
  return result.data;
}

/** An address has one document, so a new code replaces the previous one. */
export function getEmailCodeRef({ firestore, getServerSecret }, email) {
  return firestore.doc(`emailCodes/${computeKeyedHash(getServerSecret(), 'emailAddress', email)}`);
}

export function hashEmailCode({ getServerSecret }, email, code) {
  return computeKeyedHash(getServerSecret(), 'emailCode', `${email}:${code}`);
}
