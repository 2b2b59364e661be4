export const INVITE_CODE_LENGTH = 6;

// Invite codes omit the look-alikes I, O, 0 and 1.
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

export function buildInviteLink(code) {
  return `zeroward://join/${code}`;
}

/** Returns the code of the invite link in `text`, or `null` if it holds none. */
export function parseInviteLink(text) {
  const linkMatch = text.match(LINK_PATTERN);
  return linkMatch && normalizeCode(linkMatch[1]);
}

/**
 * Returns the invite code in `input`, which is a typed code, an invite link or a message containing either.
 * Returns `null` if `input` holds no code or several.
 */
export function parseInviteCode(input) {
  const text = input.normalize('NFKC');

  const linkCode = parseInviteLink(text);
  if (linkCode) return linkCode;

  const typedCode = normalizeCode(text);
  return CODE_PATTERN.test(typedCode) ? typedCode : findCodeInMessage(text);
}

/** Returns the code in a pasted link or message, or else the characters typed so far. */
export function extractInviteCode(input) {
  return parseInviteCode(input) ?? normalizeCode(input.normalize('NFKC')).slice(0, INVITE_CODE_LENGTH);
}
