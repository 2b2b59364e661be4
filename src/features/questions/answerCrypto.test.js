import { createNodeCrypto } from '../../../test/support/nodeCrypto';
import { createAnswerKey, decryptAnswer, encryptAnswer } from './answerCrypto';

const crypto = createNodeCrypto();
const answerKey = createAnswerKey(crypto);
const ciphertext = encryptAnswer('Un été à Nice', answerKey, crypto);

test('decrypts an answer with the key of its question', () => {
  expect(decryptAnswer(ciphertext, answerKey)).toBe('Un été à Nice');
});

test('rejects the key of another question', () => {
  expect(() => decryptAnswer(ciphertext, createAnswerKey(crypto))).toThrow(
    expect.objectContaining({ code: 'unreadable' }),
  );
});
