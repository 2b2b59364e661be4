import { fromByteArray, toByteArray } from 'base64-js';

import { KEY_LENGTH } from '../../services/keyStore';
import { decryptText, encryptText } from '../../services/secretbox';
import { ServiceError } from '../../services/ServiceError';

/** Returns the base64 `answerKey` of a new question. `crypto` is the crypto service. */
export function createAnswerKey(crypto) {
  return fromByteArray(crypto.getRandomBytes(KEY_LENGTH));
}

export function encryptAnswer(text, answerKey, crypto) {
  return encryptText(text, toByteArray(answerKey), crypto);
}

/** Throws a ServiceError with code 'unreadable' if `ciphertext` was not encrypted under `answerKey`. */
export function decryptAnswer(ciphertext, answerKey) {
  const text = decryptText(ciphertext, toByteArray(answerKey));
  if (text === null) throw new ServiceError('unreadable');
  return text;
}
