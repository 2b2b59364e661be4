import { renderApp } from './renderApp';
import { createTestPlan } from './testPlan';

/**
 * Calls `renderApp` with the records that `buildPlan(builder)` adds to a test plan, all written by Alex. The
 * builder starts on `startDate`, which defaults to the app's date.
 */
export function renderPlan(buildPlan, { startDate = '2027-01-19', ...options } = {}) {
  const builder = createTestPlan({ today: startDate });
  buildPlan(builder);
  const changes = builder.actions.flatMap((action) =>
    action.changes.map((change) => ({ ...change, editTime: action.time })),
  );
  return renderApp({ changes, ...options });
}
