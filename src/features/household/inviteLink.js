import { parseInviteCode } from '../../domain/inviteCode';

export function buildInviteLink(code) {
  return `zeroward://join/${code}`;
}

/** Returns the invite code in `url`, or `null` if it is any other link. */
export function parseInviteLink(url) {
  return /\/join\//i.test(url) ? parseInviteCode(url) : null;
}
