import { useContext } from 'react';

import { AppContext } from '../store/AppContext';

export function useServices() {
  return useContext(AppContext).services;
}
