import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../../hooks/useServices';

const LOADING_STATE = { status: 'loading', plans: [] };

/** Loads the store's subscription plans. `status` is 'loading', 'ready' or 'unavailable'. */
export function useStorePlans() {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING_STATE);

  const loadPlans = useCallback(() => {
    billing.getPlans().then(
      (plans) => setState({ status: 'ready', plans }),
      () => setState({ status: 'unavailable', plans: [] }),
    );
  }, [billing]);

  useEffect(loadPlans, [loadPlans]);

  function reloadPlans() {
    setState(LOADING_STATE);
    loadPlans();
  }

  return { ...state, reloadPlans };
}
