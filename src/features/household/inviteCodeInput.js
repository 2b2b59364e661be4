import { z } from 'zod/v3';

import { parseInviteCode } from '../../domain/inviteCode';

export const INVITE_CODE_LENGTH = 6;

/** Returns the code in a pasted link or message, or else the characters typed so far. */
export function extractInviteCode(text) {
  const characters = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  return parseInviteCode(text) ?? characters.slice(0, INVITE_CODE_LENGTH);
}

/** Validates the value of an `InviteCodeField`. */
export function createInviteCodeSchema(t) {
  return z
    .string()
    .length(INVITE_CODE_LENGTH, t('household.code.incomplete'))
    .refine((code) => parseInviteCode(code) !== null, t('household.code.invalidCharacter'));
}
