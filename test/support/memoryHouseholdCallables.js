import { randomBytes } from 'node:crypto';

import { DAY_MS } from '../../functions/shared/durations';
import { ServiceError } from '../../src/services/ServiceError';

const INVITE_LIFETIME_MS = 7 * DAY_MS;

// Codes are issued in this order: K7M2QA, K7M2QB and so on.
const CODE_PREFIX = 'K7M2Q';
const CODE_SUFFIXES = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

function assertCondition(condition, errorCode) {
  if (!condition) throw new ServiceError(errorCode);
}

/** The household and invite callables on a `createMemoryServer()`. Each takes `(user, data)`. */
export function createHouseholdCallables({ server, clock }) {
  const invitesByCode = new Map();

  function findHousehold(user) {
    return server.getHousehold(server.getUser(user.id)?.householdId);
  }

  function revokeInvites(householdId) {
    for (const invite of invitesByCode.values()) {
      if (invite.householdId === householdId) invite.wrappedKey = null;
    }
  }

  function createHousehold(user, { householdId }) {
    const currentHousehold = findHousehold(user);
    if (currentHousehold?.id === householdId) return { householdId };
    assertCondition(!currentHousehold, 'alreadyInHousehold');

    server.setHousehold(householdId, { memberIds: [user.id], createdBy: user.id });
    server.setUser(user.id, { householdId });
    return { householdId };
  }

  function createInvite(user) {
    const household = findHousehold(user);
    assertCondition(household, 'notMember');
    revokeInvites(household.id);

    const code = CODE_PREFIX + CODE_SUFFIXES[invitesByCode.size];
    const salt = randomBytes(16).toString('base64');
    const expiresAt = clock.now() + INVITE_LIFETIME_MS;
    invitesByCode.set(code, { householdId: household.id, salt, expiresAt, wrappedKey: null, usedBy: null });
    return { code, salt, expiresAt };
  }

  function storeInviteKey(_user, { code, wrappedKey }) {
    invitesByCode.get(code).wrappedKey = wrappedKey;
  }

  function eraseInviteKey(_user, { code }) {
    invitesByCode.get(code).wrappedKey = null;
  }

  function leaveHousehold(user) {
    const household = findHousehold(user);
    if (!household) return;

    const memberIds = household.memberIds.filter((memberId) => memberId !== user.id);
    revokeInvites(household.id);
    server.setHousehold(household.id, memberIds.length > 0 ? { memberIds } : null);
    server.setUser(user.id, { householdId: null });
  }

  function addMember(user, household, replaceSoloHousehold) {
    const currentHousehold = findHousehold(user);
    if (currentHousehold) {
      assertCondition(currentHousehold.memberIds.length === 1, 'alreadyInHousehold');
      assertCondition(replaceSoloHousehold, 'soloHouseholdExists');
      leaveHousehold(user);
    }
    server.setHousehold(household.id, { memberIds: [...household.memberIds, user.id] });
    server.setUser(user.id, { householdId: household.id });
  }

  function joinHousehold(user, { code, replaceSoloHousehold }) {
    const invite = invitesByCode.get(code);
    const household = server.getHousehold(invite?.householdId);
    assertCondition(household, 'inviteUnknown');

    const isMember = household.memberIds.includes(user.id);
    assertCondition(invite.expiresAt > clock.now(), 'inviteExpired');
    assertCondition(isMember || household.memberIds.length < 2, 'householdFull');
    assertCondition(!invite.usedBy || invite.usedBy === user.id, 'inviteUsed');
    assertCondition(invite.wrappedKey, invite.usedBy ? 'inviteUsed' : 'inviteRevoked');

    if (!isMember) addMember(user, household, replaceSoloHousehold);
    invite.usedBy = user.id;
    return { householdId: household.id, wrappedKey: invite.wrappedKey, salt: invite.salt };
  }

  return { createHousehold, createInvite, storeInviteKey, eraseInviteKey, joinHousehold, leaveHousehold };
}
