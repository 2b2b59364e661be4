import { useContext } from 'react';
import { useStore } from 'zustand';

import { AppContext } from '../store/AppContext';

export function usePlan(selector) {
  const { planStore } = useContext(AppContext);
  return useStore(planStore, selector);
}
