import { render } from '@testing-library/react-native';

import '../../src/i18n';
import { AppContext } from '../../src/store/AppContext';
import { createPlanStore } from '../../src/store/planStore';
import { createPreferencesStore } from '../../src/store/preferencesStore';
import { createMemoryStorage } from './memoryStorage';

const CURRENT_TIME = new Date(2027, 0, 19, 9).getTime();

/** Renders a shared component outside navigation, on stores that hold `plan` and `preferences`. */
export function renderComponent(element, { plan = {}, preferences = {}, services = {} } = {}) {
  const planStore = createPlanStore({ now: () => CURRENT_TIME });
  planStore.setState((state) => ({ ...plan, records: { ...state.records, ...plan.records } }));

  const preferencesStore = createPreferencesStore(createMemoryStorage());
  preferencesStore.setState(preferences);

  const context = { services, planStore, preferencesStore };
  const Wrapper = ({ children }) => <AppContext value={context}>{children}</AppContext>;
  render(element, { wrapper: Wrapper });
  return context;
}
