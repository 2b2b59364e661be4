import { useNavigationState } from '@react-navigation/native';
import { useContext, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { AppContext } from '../store/AppContext';

/**
 * Gives the tab `routeName` a copy of the plan store that is updated only while the tab is selected, so a
 * change renders one tab instead of four. `freezeOnBlur` would do the same, but it can leave the wrong tab
 * on screen: https://github.com/software-mansion/react-native-screens/issues/4518
 */
export default function TabPlanProvider({ routeName, children }) {
  const stores = useContext(AppContext);
  const [tabStores] = useState(() => ({
    ...stores,
    planStore: createStore(() => stores.planStore.getState()),
  }));
  // Not `useIsFocused`: the selected tab stays visible behind a sheet and during a swipe back.
  const isSelected = useNavigationState(({ routes, index }) => routes[index].name === routeName);

  useLayoutEffect(() => {
    if (!isSelected) return undefined;

    const copyState = (state) => tabStores.planStore.setState(state);
    copyState(stores.planStore.getState());
    return stores.planStore.subscribe(copyState);
  }, [isSelected, stores, tabStores]);

  return <AppContext value={tabStores}>{children}</AppContext>;
}
