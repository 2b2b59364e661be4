import * as logger from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';

import { CallableError } from '../shared/CallableError.js';

// Nodemailer's default timeouts are longer than a callable's.
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

/** `getSettings()` returns `{ from, ...transportOptions }`. It runs per message, as it may read secrets. */
export function createSmtpMailer(getSettings) {
  async function sendEmail(message) {
    const { from, ...transportOptions } = getSettings();
    try {
      await createTransport({ ...TIMEOUTS_MS, ...transportOptions }).sendMail({ from, ...message });
    } catch (error) {
      // error.message is not logged because it can quote the recipient's address.
      logger.error('SMTP delivery failed', { code: error.code, responseCode: error.responseCode });
      throw new CallableError('emailUnavailable', 'The SMTP server did not accept the message');
    }
  }

  return { sendEmail };
}
