export const EMAIL_CODE_LENGTH = 6;

const CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

/** Returns the sign-in code in a pasted sentence, or else the digits typed so far. */
export function extractEmailCode(input) {
  const text = input.normalize('NFKC');
  const codeText = text.match(CODE_PATTERN)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}
