import { useContext } from 'react';
import { useStore } from 'zustand';

import { AppContext } from '../store/AppContext';

export function usePreferences(selector) {
  const { preferencesStore } = useContext(AppContext);
  return useStore(preferencesStore, selector);
}
