import { encryptActions } from '../../dev/seed/encryptActions';
import { DAY_MS } from '../../functions/shared/durations';
import { SETTINGS_RECORD_ID } from '../../src/domain/collections';
import { formatRecoveryKey } from '../../src/domain/recoveryKey';
import { KEY_LENGTH } from '../../src/services/keyStore';
import { wrapHouseholdKey } from '../../src/store/session/inviteKey';
import { getRecordPath } from '../../src/sync/changes';
import { createSyncEngine } from '../../src/sync/syncEngine';
import { createMemoryBackend } from './memoryBackend';
import { createNodeCrypto } from './nodeCrypto';
import { createTestServices } from './testServices';

export const ALEX = { id: 'alex', email: 'alex@example.com', password: 'alex-password' };
export const SAM = { id: 'sam', email: 'sam@example.com', password: 'sam-password' };

export const HOUSEHOLD_ID = 'fresh-start';
export const HOUSEHOLD_KEY = Uint8Array.from({ length: KEY_LENGTH }, (_, index) => index * 7);
export const RECOVERY_KEY = formatRecoveryKey(HOUSEHOLD_KEY, HOUSEHOLD_ID);

/** Tuesday 2027-01-19 at 09:00 local time. */
export const CURRENT_TIME = new Date(2027, 0, 19, 9).getTime();

const KEY_CONTEXT = { householdId: HOUSEHOLD_ID, householdKey: HOUSEHOLD_KEY, keyVersion: 1 };
const SETTINGS_CHANGE = {
  collection: 'settings',
  recordId: SETTINGS_RECORD_ID,
  fields: { name: 'Our fresh start', currency: 'USD', payoffPlan: null },
};
const PROFILES_BY_ID = {
  [ALEX.id]: { displayName: 'Alex', colorKey: 'partnerA' },
  [SAM.id]: { displayName: 'Sam', colorKey: 'partnerB' },
};

const crypto = createNodeCrypto();

/** A backend with the accounts of Alex and Sam. Its clock moves only through `clock.advance(durationMs)`. */
export function createTestBackend(startTime = CURRENT_TIME) {
  let currentTime = startTime;
  const backend = createMemoryBackend({
    now: () => currentTime,
    advance(durationMs) {
      currentTime += durationMs;
    },
  });
  for (const user of [ALEX, SAM]) backend.accounts.addAccount({ ...user, isVerified: true });
  return backend;
}

function buildEntitlementFields({ isPro, hasLapsed, subscriberId, currentTime }) {
  if (!isPro && !hasLapsed) return {};
  return {
    entitlement: hasLapsed ? 'free' : 'pro',
    entitlementExpiresAt: currentTime + (hasLapsed ? -DAY_MS : 365 * DAY_MS),
    subscription: {
      subscriberId,
      store: 'appStore',
      planId: 'annual',
      isTrial: false,
      willRenew: !hasLapsed,
    },
  };
}

function buildProfileChange(userId, currentTime) {
  const fields = { ...PROFILES_BY_ID[userId], paySchedule: null, recoveryKeySavedAt: currentTime };
  return { collection: 'profiles', recordId: userId, fields };
}

/**
 * Puts the household "Our fresh start" on the server. The first of `members` owns its settings and `changes`,
 * and Sam owns `partnerChanges`. Records are created in array order just before now, or at a change's
 * `editTime`. A change to `settings` or a profile overrides the default fields.
 */
export function seedHousehold({ clock, server }, options = {}) {
  const { members = [ALEX, SAM], changes = [], partnerChanges = [], isPro, hasLapsed } = options;
  const currentTime = clock.now();
  const memberIds = members.map((member) => member.id);
  const [creatorId, ...joinerIds] = memberIds;

  const entitlementFields = buildEntitlementFields({
    isPro,
    hasLapsed,
    subscriberId: creatorId,
    currentTime,
  });
  server.setHousehold(HOUSEHOLD_ID, { memberIds, createdBy: creatorId, ...entitlementFields });
  for (const memberId of memberIds) server.setUser(memberId, { householdId: HOUSEHOLD_ID });

  const creatorChanges = [SETTINGS_CHANGE, buildProfileChange(creatorId, currentTime), ...changes];
  const joinerChanges = [...joinerIds.map((id) => buildProfileChange(id, currentTime)), ...partnerChanges];
  const ownedChanges = [...mergeByRecord(creatorChanges, creatorId), ...mergeByRecord(joinerChanges, SAM.id)];

  ownedChanges.forEach(({ ownerId, editTime, ...change }, index) => {
    const defaultEditTime = currentTime - ownedChanges.length + index;
    const action = { changes: [change], userId: ownerId, time: editTime ?? defaultEditTime };
    server.writeDocuments(HOUSEHOLD_ID, encryptActions([action], KEY_CONTEXT));
  });
}

/** An owner has one document per record. Unlike one user action, a seed can mix free and Pro collections. */
function mergeByRecord(changes, ownerId) {
  const changesByPath = new Map();
  for (const change of changes) {
    const fields = { ...changesByPath.get(getRecordPath(change))?.fields, ...change.fields };
    changesByPath.set(getRecordPath(change), { ...change, fields, ownerId });
  }
  return [...changesByPath.values()];
}

/** Returns a working invite code for the seeded household, created by its member `user`. */
export function createInviteAs({ callables }, user) {
  const { code, salt } = callables.createInvite(user);
  callables.storeInviteKey(user, {
    code,
    wrappedKey: wrapHouseholdKey(HOUSEHOLD_KEY, { code, salt }, crypto),
  });
  return code;
}

/** Commits `changes` to the seeded household from a newly synced device of `user`. */
export async function sendChangesAs(backend, user, changes) {
  let engine;
  await new Promise((resolve, reject) => {
    function onChange({ syncState }) {
      if (syncState.phase === 'ready' || syncState.listenerError) resolve();
    }
    const services = createTestServices(backend, user);
    engine = createSyncEngine({ ...KEY_CONTEXT, services, userId: user.id, onChange });
    engine.start().catch(reject);
  });
  await engine.sendChanges(changes).finally(engine.stop);
}
