import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { CallableError } from './CallableError.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.js';
import { computeKeyedHash } from './serverCrypto.js';

// The per-IP limits are loose: a mobile carrier puts many phones behind one address.
export const RATE_LIMITS = {
  codeRequestsPerEmail: { maxCount: 5, windowMs: 15 * MINUTE_MS },
  dailyCodeRequestsPerEmail: { maxCount: 20, windowMs: DAY_MS },
  codeRequestsPerIp: { maxCount: 200, windowMs: 10 * MINUTE_MS },
  codeGuessesPerIp: { maxCount: 400, windowMs: 10 * MINUTE_MS },
  invitesPerUser: { maxCount: 30, windowMs: HOUR_MS },
  joinsPerUser: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  joinsPerIp: { maxCount: 200, windowMs: 10 * MINUTE_MS },
  // The app makes up to two calls each time it enters the foreground.
  entitlementChecksPerUser: { maxCount: 120, windowMs: 10 * MINUTE_MS },
};

function hashSubject({ getServerSecret }, subject) {
  return computeKeyedHash(getServerSecret(), 'rateLimitSubject', subject);
}

/**
 * Counts one request by `subject` (a uid, e-mail address or IP address) in the current fixed window
 * of `RATE_LIMITS[limitName]`, and throws `rateLimited` beyond its `maxCount`.
 */
export async function enforceRateLimit(dependencies, limitName, subject) {
  const { firestore, clock } = dependencies;
  const { maxCount, windowMs } = RATE_LIMITS[limitName];
  const subjectHash = hashSubject(dependencies, subject);
  const windowIndex = Math.floor(clock.now() / windowMs);
  const expiresAt = Timestamp.fromMillis((windowIndex + 1) * windowMs);
  const counterRef = firestore.doc(`rateLimits/${subjectHash}_${limitName}_${windowIndex}`);

  // Incrementing before reading needs no lock: concurrent requests can only read a higher count.
  await counterRef.set({ subjectHash, expiresAt, count: FieldValue.increment(1) }, { merge: true });
  const counter = await counterRef.get();
  if (counter.get('count') > maxCount) {
    throw new CallableError('rateLimited', `Rate limit ${limitName} of ${maxCount} exceeded`);
  }
}

export function buildRateLimitsQuery(dependencies, subject) {
  const subjectHash = hashSubject(dependencies, subject);
  return dependencies.firestore.collection('rateLimits').where('subjectHash', '==', subjectHash);
}

export async function deleteRateLimits(dependencies, subject) {
  const counters = await buildRateLimitsQuery(dependencies, subject).get();
  await Promise.all(counters.docs.map((counter) => counter.ref.delete()));
}
