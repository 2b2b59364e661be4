import { base32crockford } from '@scure/base';
import nacl from 'tweetnacl';

// A recovery key is PREFIX followed by 40 bytes in Crockford's Base32: the household key (32), a digest of
// the household id (4) and a checksum of both (4).
const PREFIX = 'ZWK1';
const KEY_END = 32;
const CONTENT_END = 36;
const DIGEST_LENGTH = 4;

// Crockford's Base32 reads I and L as 1 and O as 0, and has no U. The lookahead lets candidates overlap.
const PREFIX_PATTERN = /ZWK[1IL]/;
const CANDIDATE_PATTERN = /ZWK[1IL](?=([0-9A-TV-Z]{64}))/g;

function computeDigest(bytes) {
  return nacl.hash(Uint8Array.from(bytes)).slice(0, DIGEST_LENGTH);
}

function computeHouseholdDigest(householdId) {
  return computeDigest(new TextEncoder().encode(householdId));
}

function hasValidChecksum(bytes) {
  return nacl.verify(computeDigest(bytes.slice(0, CONTENT_END)), bytes.slice(CONTENT_END));
}

/** Returns the recovery key as 17 hyphen-separated groups of 4 characters. */
export function formatRecoveryKey(householdKey, householdId) {
  const content = [...householdKey, ...computeHouseholdDigest(householdId)];
  const encodedBytes = base32crockford.encode(Uint8Array.from([...content, ...computeDigest(content)]));
  return [PREFIX, ...encodedBytes.match(/.{4}/g)].join('-');
}

/**
 * Finds the recovery key of `householdId` anywhere in `text`, ignoring case, whitespace and punctuation.
 * Returns `{ householdKey }`, or `{ errorCode }` with 'recoveryKeyNotFound', 'recoveryKeyMistyped' or
 * 'recoveryKeyForOtherPlan'.
 */
export function parseRecoveryKey(text, householdId) {
  const characters = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  if (!PREFIX_PATTERN.test(characters)) return { errorCode: 'recoveryKeyNotFound' };

  const validKeys = [...characters.matchAll(CANDIDATE_PATTERN)]
    .map((match) => base32crockford.decode(match[1]))
    .filter(hasValidChecksum);
  if (validKeys.length === 0) return { errorCode: 'recoveryKeyMistyped' };

  const householdDigest = computeHouseholdDigest(householdId);
  const matchingKey = validKeys.find((bytes) =>
    nacl.verify(bytes.slice(KEY_END, CONTENT_END), householdDigest),
  );
  if (!matchingKey) return { errorCode: 'recoveryKeyForOtherPlan' };

  return { householdKey: matchingKey.slice(0, KEY_END) };
}
