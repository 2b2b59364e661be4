import { randomBytes } from 'node:crypto';
import { scheduler } from 'node:timers/promises';
import { z } from 'zod';

import { findAccount, revokeSessions } from '../accounts/sessions.js';
import { CallableError } from '../shared/CallableError.js';
import { enforceRateLimit } from '../shared/rateLimits.js';
import { runOptimisticUpdate } from '../shared/runOptimisticUpdate.js';
import {
  EMAIL_CODE_LENGTH,
  emailTextSchema,
  getEmailCodeRef,
  hashEmailCode,
  parseEmail,
} from './emailCodes.js';

const MAX_ATTEMPT_COUNT = 5;

export const verifyEmailCodeSchema = z.strictObject({
  email: emailTextSchema,
  code: z.string().length(EMAIL_CODE_LENGTH).regex(/^\d+$/),
});

/** Deletes the stored code if `code` matches it. Otherwise counts the attempt and throws. */
async function consumeEmailCode(dependencies, email, code) {
  const snapshot = await getEmailCodeRef(dependencies, email).get();
  const emailCode = snapshot.data();
  if (!emailCode || emailCode.expiresAt.toMillis() <= dependencies.clock.now()) {
    throw new CallableError('codeExpired', 'email has no unexpired code');
  }
  if (emailCode.attemptCount >= MAX_ATTEMPT_COUNT) {
    throw new CallableError('tooManyAttempts', `The code is locked after ${MAX_ATTEMPT_COUNT} attempts`);
  }

  const precondition = { lastUpdateTime: snapshot.updateTime };
  if (emailCode.codeHash !== hashEmailCode(dependencies, email, code)) {
    await snapshot.ref.update({ attemptCount: emailCode.attemptCount + 1 }, precondition);
    throw new CallableError('codeMismatch', 'code does not match the latest code sent to email');
  }
  await snapshot.ref.delete(precondition);
}

/**
 * Anyone can register a password on an address that they don't own, so the first proof of ownership
 * invalidates it. `emailVerified` is set last, so that the next sign-in repeats an interrupted call.
 */
async function secureUnverifiedAccount(dependencies, uid) {
  const { auth, clock } = dependencies;
  await auth.updateUser(uid, { password: randomBytes(32).toString('base64') });
  const earliestSignInTime = await revokeSessions(dependencies, uid);
  await auth.updateUser(uid, { emailVerified: true });
  // At most one second. An earlier reply could start a session that is already revoked.
  await scheduler.wait(Math.max(0, earliestSignInTime - clock.now()));
}

export async function verifyEmailCode(dependencies, caller, data) {
  const { auth } = dependencies;
  const email = parseEmail(data.email);
  await enforceRateLimit(dependencies, 'codeGuessesPerIp', caller.ipAddress);
  await runOptimisticUpdate(() => consumeEmailCode(dependencies, email, data.code));

  const existingAccount = await findAccount(auth, { email });
  const account = existingAccount ?? (await auth.createUser({ email, emailVerified: true }));
  if (!account.emailVerified) {
    await secureUnverifiedAccount(dependencies, account.uid);
  }
  return { token: await auth.createCustomToken(account.uid), wasPasswordReplaced: !account.emailVerified };
}
