import { createTaskQueue } from '../../sync/scheduling';
import {
  clearPendingSignOut,
  clearSessionUser,
  eraseHouseholdData,
  hasPendingSignOut,
  readCachedAccount,
  readSessionUser,
  writeCachedAccount,
  writeSessionUser,
} from './accountStorage';
import { createPlanLoader } from './planLoader';
import { watchAccount } from './watchAccount';

/**
 * Moves `sessionStore` between stages as the user and their household change. Listener events and the
 * actions that change membership share one task queue, so an event never sees an action half done, such as
 * a joined household whose key is not stored yet.
 */
export function createSessionController({ services, sessionStore, planStore }) {
  const { auth, database, storage } = services;
  const { getState, setState } = sessionStore;
  const enqueueTask = createTaskQueue();
  const planLoader = createPlanLoader({ services, sessionStore, planStore, enqueueTask });
  let stopCurrentWatcher = null;
  let isSigningOut = false;

  /** Changes both stores in the same tick, so that no screen of stage 'ready' renders without a plan. */
  function closeHousehold(stage) {
    setState({ stage, loadErrorCode: null, isInviteStepPending: false });
    planLoader.closePlan();
  }

  async function showHousehold(household) {
    setState({ household });
    if (household) await planLoader.openPlan();
    else closeHousehold('noHousehold');
  }

  /** Applies a value that the server confirmed. Erases the data of a household that the user has left. */
  async function applyHousehold(household) {
    const { user, household: previousHousehold } = getState();
    if (previousHousehold && previousHousehold.id !== household?.id) {
      closeHousehold(household ? 'syncing' : 'noHousehold');
      await eraseHouseholdData(services, user.id, previousHousehold.id);
    }
    await writeCachedAccount(storage, user.id, { household });

    // Selectors are memoized on the household's identity.
    const isUnchanged = JSON.stringify(household) === JSON.stringify(previousHousehold);
    await showHousehold(isUnchanged ? previousHousehold : household);
  }

  function stopWatcher() {
    stopCurrentWatcher?.();
    stopCurrentWatcher = null;
  }

  /** Also discards the queued events of the previous watcher, which may predate the running task. */
  function restartWatcher() {
    stopWatcher();
    const stopThisWatcher = watchAccount({
      services,
      userId: getState().user.id,
      onHousehold(household) {
        enqueueTask(async () => {
          if (stopCurrentWatcher === stopThisWatcher) await applyHousehold(household);
        });
      },
      onUnreachable() {
        if (getState().stage === 'syncing') setState({ loadErrorCode: 'unreachable' });
      },
      onRevoked: () => auth.signOut(),
    });
    stopCurrentWatcher = stopThisWatcher;
  }

  function closeAccount({ expiredUser = null } = {}) {
    stopWatcher();
    closeHousehold('signedOut');
    setState({ user: null, household: null, wasPasswordReplaced: false, expiredUser });
  }

  async function openAccount(user) {
    setState({ user, expiredUser: null });

    const cachedAccount = await readCachedAccount(storage, user.id);
    if (cachedAccount) await showHousehold(cachedAccount.household);
    else setState({ stage: 'syncing' });
    restartWatcher();
  }

  /**
   * Closes the account without waiting for `auth`, which at launch first verifies and reports its stored user.
   * If the pending sign-out could not be stored, a restart would undo it, so the account stays open until
   * `auth.signOut` resolves.
   */
  async function finishSignOut() {
    isSigningOut = true;
    if (await hasPendingSignOut(storage)) enqueueTask(closeAccount);
    await auth.signOut();
    enqueueTask(async () => {
      isSigningOut = false;
      await clearPendingSignOut(storage);
    });
  }

  // `auth` reports its stored user only after a server request, whose timeout is up to 60 seconds.
  async function restoreSession() {
    if (await hasPendingSignOut(storage)) {
      // Awaiting this would block the task queue.
      finishSignOut();
      return;
    }
    const user = await readSessionUser(storage);
    if (user) await openAccount(user);
  }

  async function applyUser(user) {
    if (!user) {
      closeAccount({ expiredUser: await readSessionUser(storage) });
      // Otherwise every later launch would open this user's plan until `auth` reports.
      await clearSessionUser(storage);
      return;
    }
    if (isSigningOut) return;

    const currentUser = getState().user;
    if (currentUser?.id === user.id && currentUser.email === user.email) return;

    if (currentUser) closeAccount();
    await writeSessionUser(storage, user);
    await openAccount(user);
  }

  /** Closes the plan and waits in stage 'syncing' for the server to report the user's household. */
  function reloadHousehold() {
    closeHousehold('syncing');
    restartWatcher();
  }

  async function retryLoad() {
    await database.reconnect();
    await enqueueTask(() => {
      if (getState().stage === 'syncing') reloadHousehold();
    });
  }

  function releaseResources() {
    stopWatcher();
    planLoader.closePlan();
  }

  function start() {
    enqueueTask(restoreSession);
    const unsubscribeAuth = auth.subscribe((user) => enqueueTask(() => applyUser(user)));
    return () => {
      unsubscribeAuth();
      releaseResources();
      // A task that is still running can start a listener or open a plan.
      enqueueTask(releaseResources);
    };
  }

  return {
    start,
    retryLoad,
    finishSignOut,
    enqueueTask,
    getHouseholdKey: planLoader.getHouseholdKey,
    // Call these only from a task.
    applyHousehold,
    closeAccount,
    openPlan: planLoader.openPlan,
    reloadHousehold,
    restartWatcher,
  };
}
