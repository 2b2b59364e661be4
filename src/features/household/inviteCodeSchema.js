import { z } from 'zod/v3';

import { INVITE_CODE_LENGTH, parseInviteCode } from '../../domain/inviteCode';

/** Validates the value of an `InviteCodeField`. */
export function createInviteCodeSchema(t) {
  return z
    .string()
    .length(INVITE_CODE_LENGTH, t('household.code.incomplete'))
    .refine((code) => parseInviteCode(code) !== null, t('household.code.invalidCharacter'));
}
