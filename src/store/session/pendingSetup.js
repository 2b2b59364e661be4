import { listMembers } from '../../domain/members';
import { KEY_LENGTH } from '../../services/keyStore';
import { createLocalStore, eraseLocalData } from '../../sync/localStore';

// A pending setup is what the user entered to create or join a plan. It is stored before the server call and
// saved as records when the plan opens, so an interruption between the two loses nothing. Its fields:
// - displayName, savedAt
// - sourceHouseholdId: the user's household at `savedAt`, or null
// - creation: `{ householdId, changes }` once the user has tried to create a plan

// A joining user has no household id or key yet, so the setup is stored under this id with its own key.
const SETUP_ID = 'pending_setup';
const VALUE_NAME = 'setup';

function createSetupStore({ crypto, storage }, userId, setupKey) {
  return createLocalStore({ crypto, storage, userId, householdId: SETUP_ID, householdKey: setupKey });
}

export async function readPendingSetup(services, userId) {
  const setupKey = await services.keyStore.readKey(userId, SETUP_ID);
  return setupKey && createSetupStore(services, userId, setupKey).readJson(VALUE_NAME);
}

/** Merges `fields` into the stored setup. */
export async function updatePendingSetup(services, userId, fields) {
  const { clock, crypto, keyStore } = services;
  const setupKey = (await keyStore.readKey(userId, SETUP_ID)) ?? crypto.getRandomBytes(KEY_LENGTH);
  await keyStore.saveKey(userId, SETUP_ID, setupKey);

  const setupStore = createSetupStore(services, userId, setupKey);
  const setup = { ...(await setupStore.readJson(VALUE_NAME)), ...fields, savedAt: clock.now() };
  await setupStore.writeText(VALUE_NAME, JSON.stringify(setup));
}

export async function erasePendingSetup(services, userId) {
  await eraseLocalData({ services, userId, householdId: SETUP_ID });
  await services.keyStore.deleteKey(userId, SETUP_ID);
}

function buildProfileChanges({ displayName, savedAt }, { userId, household, records }) {
  const profile = records.profiles.find(({ id }) => id === userId);
  // The user finished joining on another device.
  if (profile && profile.updatedAt > savedAt) return [];

  const { colorKey } = listMembers(household.memberIds, records.profiles).find(({ id }) => id === userId);
  const defaultFields = profile ? {} : { paySchedule: null, recoveryKeySavedAt: null };
  return [{ collection: 'profiles', recordId: userId, fields: { ...defaultFields, displayName, colorKey } }];
}

/**
 * Saves the pending setup, if any, to the plan in `planState`. Repeating it writes the same records.
 * Resolves with whether the setup is the one that created this plan.
 */
export async function applyPendingSetup(services, planState) {
  const { userId, household, records, saveChanges } = planState;
  const setup = await readPendingSetup(services, userId);
  if (!setup) return false;

  // Without a profile, the setup is a retry that was stored after the first attempt had already succeeded.
  const hasProfile = records.profiles.some(({ id }) => id === userId);
  const isForAnotherPlan = setup.sourceHouseholdId === household.id && hasProfile;
  if (isForAnotherPlan) return false;

  const isNewPlan = setup.creation?.householdId === household.id;
  const creationChanges = isNewPlan ? setup.creation.changes : [];
  await saveChanges([...creationChanges, ...buildProfileChanges(setup, planState)]);
  await erasePendingSetup(services, userId);
  return isNewPlan;
}
