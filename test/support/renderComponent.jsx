import { render, renderHook } from '@testing-library/react-native';

import ToastProvider from '../../src/components/feedback/ToastProvider';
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

function createWrapper(context) {
  return function Wrapper({ children }) {
    return (
      <AppContext value={context}>
        <FormatProvider>
          <ToastProvider>{children}</ToastProvider>
        </FormatProvider>
      </AppContext>
    );
  };
}

/** Renders a shared component outside navigation. `options` may set `plan`, `preferences` and `services`. */
export function renderComponent(element, options) {
  const context = createContextValue(options);
  render(element, { wrapper: createWrapper(context) });
  return context;
}

/** Like `renderComponent`, for a hook. */
export function renderAppHook(useHook) {
  const context = createContextValue();
  return { ...context, ...renderHook(useHook, { wrapper: createWrapper(context) }) };
}
