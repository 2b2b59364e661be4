// Invite codes have 6 characters and omit the look-alikes I, O, 0 and 1.
const CODE_PATTERN = /^[A-HJ-NP-Z2-9]{6}$/;
const LINK_PATTERN = /\/join\/([A-HJ-NP-Z2-9]{6})\b/i;
const UPPERCASE_CANDIDATE_PATTERN = /\b[A-HJ-NP-Z2-9]{3}[ -]?[A-HJ-NP-Z2-9]{3}\b/g;
const LOWERCASE_CANDIDATE_PATTERN = /\b[a-hj-np-z2-9]{3}-?[a-hj-np-z2-9]{3}\b/g;

function normalizeCode(text) {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Words such as "THANKS" fit the alphabet too, so a candidate with a digit takes precedence. */
function findCodeInMessage(message) {
  const uppercaseCandidates = message.match(UPPERCASE_CANDIDATE_PATTERN) ?? [];
  const lowercaseCandidates = message.match(LOWERCASE_CANDIDATE_PATTERN) ?? [];
  const candidatesWithDigit = [...uppercaseCandidates, ...lowercaseCandidates].filter((candidate) =>
    /\d/.test(candidate),
  );

  const candidates = candidatesWithDigit.length > 0 ? candidatesWithDigit : uppercaseCandidates;
  const codes = [...new Set(candidates.map(normalizeCode))];
  return codes.length === 1 ? codes[0] : null;
}

/**
 * Returns the invite code in `input`, which is a typed code, an invite link or a message containing either.
 * Returns `null` if `input` holds no code or several.
 */
export function parseInviteCode(input) {
  const text = input.normalize('NFKC');

  const linkMatch = text.match(LINK_PATTERN);
  if (linkMatch) return normalizeCode(linkMatch[1]);

  const typedCode = normalizeCode(text);
  return CODE_PATTERN.test(typedCode) ? typedCode : findCodeInMessage(text);
}
