import { render, renderHook } from '@testing-library/react-native';
import { Fragment } from 'react';

import FormatProvider from '../../src/components/FormatProvider';
import { AppContext } from '../../src/store/AppContext';
import { createPlanStore } from '../../src/store/planStore';
import { createPreferencesStore } from '../../src/store/preferencesStore';
import { createMemoryStorage } from './memoryStorage';

const CURRENT_TIME = new Date(2027, 0, 19, 9).getTime();

function createContextValue({ plan = {}, preferences = {}, services: serviceOverrides } = {}) {
  const planStore = createPlanStore({ now: () => CURRENT_TIME });
  planStore.setState((state) => ({ ...plan, records: { ...state.records, ...plan.records } }));

  const preferencesStore = createPreferencesStore(createMemoryStorage());
  preferencesStore.setState(preferences);

  const services = {
    crashReports: { reportError: (error) => console.error(error) },
    screenReader: { announce: jest.fn() },
    ...serviceOverrides,
  };
  return { services, planStore, preferencesStore };
}

/** Renders a shared component outside navigation. `options` may set `plan`, `preferences` and `services`. */
export function renderComponent(element, options) {
  const context = createContextValue(options);
  const Wrapper = ({ children }) => (
    <AppContext value={context}>
      <FormatProvider>{children}</FormatProvider>
    </AppContext>
  );
  render(element, { wrapper: Wrapper });
  return context;
}

/** Like `renderComponent`, for a hook. `Provider` is a further provider that the hook needs. */
export function renderAppHook(useHook, Provider = Fragment) {
  const context = createContextValue();
  const Wrapper = ({ children }) => (
    <AppContext value={context}>
      <FormatProvider>
        <Provider>{children}</Provider>
      </FormatProvider>
    </AppContext>
  );
  return { ...context, ...renderHook(useHook, { wrapper: Wrapper }) };
}
