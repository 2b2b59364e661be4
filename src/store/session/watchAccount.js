import { createRetryTimer } from '../../sync/scheduling';

// A listener without a connection reports nothing, not even an error.
const FIRST_RESPONSE_TIMEOUT_MS = 15_000;

/**
 * Follows the user document to the household document, and returns the function that stops it.
 * - `onHousehold(household)`: each value that the server confirms; null if the user has no household.
 * - `onUnreachable()`: the server does not respond. The listeners keep trying.
 * - `onRevoked()`: the server no longer accepts this session.
 */
export function watchAccount({ services, userId, onHousehold, onUnreachable, onRevoked }) {
  const { database, network } = services;
  const retryTimer = createRetryTimer(startListeners);
  const timeoutId = setTimeout(onUnreachable, FIRST_RESPONSE_TIMEOUT_MS);
  let unsubscribeUser;
  let unsubscribeHousehold;

  function reportHousehold(household) {
    clearTimeout(timeoutId);
    onHousehold(household);
  }

  function scheduleRetry() {
    retryTimer.schedule();
    onUnreachable();
  }

  function handleUser(user) {
    unsubscribeHousehold?.();
    if (!user?.householdId) {
      reportHousehold(null);
      return;
    }
    unsubscribeHousehold = database.watchHousehold(user.householdId, reportHousehold, handleHouseholdError);
  }

  function handleUserError(error) {
    if (error.code === 'permissionDenied') onRevoked();
    else scheduleRetry();
  }

  // A denial means that the user left or the session was revoked. The user listener reports which.
  function handleHouseholdError(error) {
    if (error.code !== 'permissionDenied') scheduleRetry();
  }

  function startListeners() {
    unsubscribeUser?.();
    unsubscribeUser = database.watchUser(userId, handleUser, handleUserError);
  }

  startListeners();
  const unsubscribeNetwork = network.subscribe((isOnline) => {
    if (!isOnline) onUnreachable();
  });

  return () => {
    clearTimeout(timeoutId);
    retryTimer.reset();
    unsubscribeNetwork();
    unsubscribeUser();
    unsubscribeHousehold?.();
  };
}
