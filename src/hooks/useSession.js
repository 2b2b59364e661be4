import { useContext } from 'react';
import { useStore } from 'zustand';

import { AppContext } from '../store/AppContext';

export function useSession(selector) {
  const { sessionStore } = useContext(AppContext);
  return useStore(sessionStore, selector);
}
