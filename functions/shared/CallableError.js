import { HttpsError } from 'firebase-functions/https';

const STATUS_BY_CODE = {
  emailUnavailable: 'unavailable',
  invalidArgument: 'invalid-argument',
  invalidEmail: 'invalid-argument',
  notMember: 'permission-denied',
  rateLimited: 'resource-exhausted',
  sessionRevoked: 'unauthenticated',
  tooManyAttempts: 'resource-exhausted',
  unauthenticated: 'unauthenticated',
};

/** An expected refusal. The app chooses its text from `details.code`; `message` is for developers. */
export class CallableError extends HttpsError {
  constructor(code, message) {
    super(STATUS_BY_CODE[code] ?? 'failed-precondition', message, { code });
  }
}
