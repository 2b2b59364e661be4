const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SURROUNDING_PUNCTUATION = /^[\s"'“‘(]+|[\s"'”’).,;]+$/g;

/**
 * Returns the lowercase address in `text`, without what copying adds around it: a display name with angle
 * brackets, a mailto: link, quotes, sentence punctuation and invisible characters. It does not validate.
 */
export function extractEmailAddress(text) {
  const normalizedText = text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').toLowerCase();
  const address = /^[^<]*<([^<>]+)>[^<]*$/.exec(normalizedText)?.[1] ?? normalizedText;
  return address.replace(SURROUNDING_PUNCTUATION, '').replace(/^mailto:([^?]*).*$/, '$1');
}
