import { useEffect } from 'react';
import { AppState } from 'react-native';

import { usePlan } from '../../../hooks/usePlan';
import { useServices } from '../../../hooks/useServices';
import { ServiceError } from '../../../services/ServiceError';
import { selectSubscription, selectTier } from '../../../store/selectors/entitlement';
import { recheckEntitlement } from '../actions';

// An unreachable store or server leaves the tier unchanged until the next recheck.
function ignoreServiceError(error) {
  if (!(error instanceof ServiceError)) {
    throw error;
  }
}

/** Picks up renewals, cancellations and refunds when a plan opens, on foreground and at expiry. */
export default function EntitlementRecheck() {
  const services = useServices();
  const householdId = usePlan((state) => state.household?.id);
  const hasSubscription = usePlan(selectSubscription) !== null;
  const hasLapsed = usePlan(selectTier) === 'lapsed';

  // `hasLapsed` is a dependency so that reaching the expiry runs the effect again.
  useEffect(() => {
    if (!householdId) return undefined;

    const runRecheck = () => recheckEntitlement(services, hasSubscription).catch(ignoreServiceError);
    runRecheck();
    const listener = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runRecheck();
    });
    return () => listener.remove();
  }, [services, householdId, hasSubscription, hasLapsed]);

  return null;
}
