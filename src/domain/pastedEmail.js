import { removeInvisibleCharacters } from './pastedText';

const SURROUNDING_PUNCTUATION = /^[\s"'“‘(]+|[\s"'”’).,;]+$/g;

/**
 * Returns the lowercase address in `text`, without what copying adds around it: a display name with angle
 * brackets, a mailto: link, quotes, sentence punctuation and invisible characters. It does not validate.
 */
export function extractEmailAddress(text) {
  const normalizedText = removeInvisibleCharacters(text).normalize('NFKC').toLowerCase();
  const address = /^[^<]*<([^<>]+)>[^<]*$/.exec(normalizedText)?.[1] ?? normalizedText;
  return address.replace(SURROUNDING_PUNCTUATION, '').replace(/^mailto:([^?]*).*$/, '$1');
}
