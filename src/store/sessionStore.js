import { createStore } from 'zustand/vanilla';

import { startPlanClock } from './planClock';
import { createHouseholdActions } from './session/householdActions';
import { createSessionController } from './session/sessionController';
import { createSignInActions } from './session/signInActions';

/**
 * `stage` selects the screens that exist:
 * - 'starting': reading the stored user and the cache. It never waits for the network.
 * - 'signedOut'.
 * - 'syncing': waiting for data that this device has not cached. After a failure, `loadErrorCode` holds a
 *   ServiceError code and `retryLoad` starts again.
 * - 'noHousehold': the user has to create or join a plan.
 * - 'locked': the user has a household, but this device cannot read its key.
 * - 'ready': the plan store holds the plan.
 */
const INITIAL_STATE = {
  stage: 'starting',
  // `{ id, email }` while signed in.
  user: null,
  // The household document. Unlike the plan store's, it is also set in stage 'locked'.
  household: null,
  loadErrorCode: null,
  // The `user` of the last session, if it ended without them signing out.
  expiredUser: null,
  // Verifying the e-mail address removed a password that was set before anyone had verified it.
  wasPasswordReplaced: false,
  pendingInviteCode: null,
  isInviteStepPending: false,
};

/** Who is signed in and which plan is open. Asynchronous actions reject with a ServiceError. */
export function createSessionStore(services, planStore) {
  return createStore((setState, _getState, sessionStore) => {
    const controller = createSessionController({ services, sessionStore, planStore });

    return {
      ...INITIAL_STATE,
      ...createSignInActions({ services, sessionStore, controller }),
      ...createHouseholdActions({ services, sessionStore, controller }),

      /** Returns the function that stops all listeners and timers. */
      start() {
        const stopController = controller.start();
        const stopClock = startPlanClock(planStore, services.clock);
        return () => {
          stopClock();
          stopController();
        };
      },

      retryLoad: controller.retryLoad,
      setPendingInviteCode: (pendingInviteCode) => setState({ pendingInviteCode }),
      finishInviteStep: () => setState({ isInviteStepPending: false }),
      dismissPasswordNotice: () => setState({ wasPasswordReplaced: false }),
    };
  });
}
