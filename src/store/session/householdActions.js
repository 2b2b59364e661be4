import { SETTINGS_RECORD_ID } from '../../domain/collections';
import { formatRecoveryKey, parseRecoveryKey } from '../../domain/recoveryKey';
import { KEY_LENGTH } from '../../services/keyStore';
import { ServiceError } from '../../services/ServiceError';
import { eraseAccountData, eraseHouseholdData } from './accountStorage';
import { unwrapHouseholdKey, wrapHouseholdKey } from './inviteKey';
import { readPendingSetup, updatePendingSetup } from './pendingSetup';

// A member gets these refusals only for the invite of a household that is not theirs.
const OTHER_HOUSEHOLD_ERROR_CODES = ['alreadyInHousehold', 'householdFull', 'soloHouseholdExists'];

/** While a call of `action` is pending, further calls share its result, so that a double tap acts once. */
function deduplicateCalls(action) {
  let pendingCall = null;
  return (argument) => {
    pendingCall ??= action(argument).finally(() => {
      pendingCall = null;
    });
    return pendingCall;
  };
}

export function createHouseholdActions({ services, sessionStore, controller }) {
  const { auth, crypto, functions, keyStore } = services;
  const { getState, setState } = sessionStore;

  async function callFunction(name, data = {}) {
    try {
      return await functions.call(name, data);
    } catch (error) {
      // 'unauthenticated' does not end the session: the SDK omits the token when its refresh is unreachable.
      if (error.code === 'sessionRevoked') await auth.signOut();
      throw error;
    }
  }

  async function saveSetup(fields) {
    const { user, household } = getState();
    await updatePendingSetup(services, user.id, { ...fields, sourceHouseholdId: household?.id ?? null });
  }

  /** Resolves with a household id whose key is stored. An earlier attempt may have reached the server. */
  async function reserveHouseholdId(userId) {
    const earlierSetup = await readPendingSetup(services, userId);
    const earlierId = earlierSetup?.creation?.householdId;
    if (earlierId && (await keyStore.readKey(userId, earlierId))) return earlierId;

    const householdId = crypto.createId();
    await keyStore.saveKey(userId, householdId, crypto.getRandomBytes(KEY_LENGTH));
    return householdId;
  }

  /** `initialChanges` are saved in one action with the settings and the creator's profile. */
  async function createHousehold({ displayName, planName, currency, initialChanges = [] }) {
    const householdId = await reserveHouseholdId(getState().user.id);
    const settingsChange = {
      collection: 'settings',
      recordId: SETTINGS_RECORD_ID,
      fields: { name: planName, currency, payoffPlan: null },
    };
    await saveSetup({ displayName, creation: { householdId, changes: [settingsChange, ...initialChanges] } });
    await callFunction('createHousehold', { householdId });
    controller.reloadHousehold();
  }

  /** Resolves with `{ code, expiresAt }` once the code works. Revokes the previous code. */
  async function createInvite() {
    const householdKey = controller.getHouseholdKey();
    const { code, salt, expiresAt } = await callFunction('createInvite');
    const wrappedKey = wrapHouseholdKey(householdKey, { code, salt }, crypto);
    await callFunction('storeInviteKey', { code, wrappedKey });
    return { code, expiresAt };
  }

  async function redeemInvite({ code, replaceSoloHousehold }) {
    const { user, household } = getState();
    const { householdId, wrappedKey, salt } = await callFunction('joinHousehold', {
      code,
      replaceSoloHousehold,
    });
    await keyStore.saveKey(user.id, householdId, unwrapHouseholdKey(wrappedKey, { code, salt }));
    // The join is complete without this call: the server also erases the wrapped key when it expires.
    callFunction('eraseInviteKey', { code }).catch(() => {});

    setState({ pendingInviteCode: null });
    if (householdId === household?.id) await controller.openPlan();
    else controller.reloadHousehold();
  }

  async function joinHousehold({ code, displayName, replaceSoloHousehold = false }) {
    await saveSetup({ displayName });
    await redeemInvite({ code, replaceSoloHousehold });
  }

  async function unlockWithCode(code) {
    try {
      await redeemInvite({ code, replaceSoloHousehold: false });
    } catch (error) {
      if (!OTHER_HOUSEHOLD_ERROR_CODES.includes(error.code)) throw error;
      throw new ServiceError('inviteForOtherPlan', { cause: error });
    }
  }

  async function unlockWithRecoveryKey(text) {
    const { user, household } = getState();
    const { householdKey, errorCode } = parseRecoveryKey(text, household.id);
    if (errorCode) throw new ServiceError(errorCode);

    await keyStore.saveKey(user.id, household.id, householdKey);
    await controller.openPlan();
  }

  async function leaveHousehold() {
    await callFunction('leaveHousehold');
    await controller.applyHousehold(null);
    controller.restartWatcher();
  }

  async function deleteAccount() {
    const { user, household, signOut } = getState();
    await callFunction('deleteAccount');

    controller.closeAccount();
    if (household) await eraseHouseholdData(services, user.id, household.id);
    await eraseAccountData(services, user.id);
    await signOut();
  }

  function createQueuedAction(action) {
    return deduplicateCalls((argument) => controller.enqueueTask(() => action(argument)));
  }

  return {
    createHousehold: createQueuedAction(createHousehold),
    joinHousehold: createQueuedAction(joinHousehold),
    unlockWithCode: createQueuedAction(unlockWithCode),
    unlockWithRecoveryKey: createQueuedAction(unlockWithRecoveryKey),
    leaveHousehold: createQueuedAction(leaveHousehold),
    deleteAccount: createQueuedAction(deleteAccount),
    createInvite: deduplicateCalls(createInvite),
    getRecoveryKey: () => formatRecoveryKey(controller.getHouseholdKey(), getState().household.id),
  };
}
