import { ServiceError } from '../../services/ServiceError';
import { connectPlan } from '../planStore';
import { applyPendingSetup } from './pendingSetup';

/** Opens the plan of the session's household, which leads to stage 'locked', 'syncing' or 'ready'. */
export function createPlanLoader({ services, sessionStore, planStore, enqueueTask }) {
  let plan = null;
  let areRecordsLoaded = false;

  function reportLoadError(error) {
    sessionStore.setState({ stage: 'syncing', loadErrorCode: error.code ?? 'unknown' });
  }

  async function enterReadyStage(loadedPlan) {
    if (plan !== loadedPlan) return;
    const isNewPlan = await applyPendingSetup(services, planStore.getState());
    sessionStore.setState({ stage: 'ready', loadErrorCode: null, isInviteStepPending: isNewPlan });
  }

  function handleSyncState({ phase, isOnline, listenerError }) {
    if (phase === 'firstSync') {
      sessionStore.setState({ stage: 'syncing', loadErrorCode: isOnline ? listenerError : 'unreachable' });
    }
    if (phase === 'ready' && !areRecordsLoaded) {
      areRecordsLoaded = true;
      const loadedPlan = plan;
      enqueueTask(() => enterReadyStage(loadedPlan).catch(reportLoadError));
    }
  }

  /** If the plan is already open, only passes the current household document on to the plan store. */
  async function openPlan() {
    const { user, household } = sessionStore.getState();
    if (plan) {
      planStore.setState({ household });
      return;
    }

    const householdKey = await services.keyStore.readKey(user.id, household.id).catch(() => null);
    if (!householdKey) {
      sessionStore.setState({ stage: 'locked', loadErrorCode: null });
      return;
    }

    areRecordsLoaded = false;
    plan = connectPlan({
      services,
      planStore,
      userId: user.id,
      household,
      householdKey,
      onSyncState: handleSyncState,
    });
    await plan.start().catch(reportLoadError);
  }

  function closePlan() {
    plan?.close();
    plan = null;
  }

  function getHouseholdKey() {
    if (!plan) throw new ServiceError('planClosed');
    return plan.householdKey;
  }

  return { openPlan, closePlan, getHouseholdKey };
}
