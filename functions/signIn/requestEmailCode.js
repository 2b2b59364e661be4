import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { MINUTE_MS } from '../shared/durations.js';
import { enforceRateLimit } from '../shared/rateLimits.js';
import { generateCode } from '../shared/serverCrypto.js';
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  emailTextSchema,
  getEmailCodeRef,
  hashEmailCode,
  parseEmail,
} from './emailCodes.js';
import { buildSignInEmail } from './signInEmail.js';

export const requestEmailCodeSchema = z.strictObject({
  email: emailTextSchema,
  language: z.string().max(35).nullish(),
});

/** Never looks the account up, so neither the reply nor its timing reveals whether one exists. */
export async function requestEmailCode(dependencies, caller, data) {
  const { clock, mailer } = dependencies;
  const email = parseEmail(data.email);
  await enforceRateLimit(dependencies, 'codeRequestsPerIp', caller.ipAddress);
  await enforceRateLimit(dependencies, 'codeRequestsPerEmail', email);
  await enforceRateLimit(dependencies, 'dailyCodeRequestsPerEmail', email);

  const code = generateCode('0123456789', EMAIL_CODE_LENGTH);
  await getEmailCodeRef(dependencies, email).set({
    codeHash: hashEmailCode(dependencies, email, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(clock.now() + EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  await mailer.sendEmail({ to: email, ...buildSignInEmail(code, data.language) });
  return {};
}
