import { httpsCallable } from 'firebase/functions';

import { ServiceError } from './ServiceError';

const ERROR_CODES_BY_FIREBASE_CODE = {
  'functions/deadline-exceeded': 'unreachable',
  // The SDK reports a network failure and a server crash with the same code.
  'functions/internal': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unreachable',
};

export function createFunctionsService(functions) {
  return {
    /** Resolves with the result of the callable `name`. A refusal carries the server's `details.code`. */
    async call(name, data = {}) {
      try {
        const response = await httpsCallable(functions, name)(data);
        return response.data;
      } catch (cause) {
        const code = cause.details?.code ?? ERROR_CODES_BY_FIREBASE_CODE[cause.code] ?? 'unknown';
        throw new ServiceError(code, { cause });
      }
    },
  };
}
