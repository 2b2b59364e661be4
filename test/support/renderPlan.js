import { renderApp } from './renderApp';
import { createTestPlan } from './testPlan';

function listChanges(actions, authorId) {
  return actions
    .filter(({ userId }) => userId === authorId)
    .flatMap(({ changes, time }) => changes.map((change) => ({ ...change, editTime: time })));
}

/**
 * Calls `renderApp` with the records that `buildPlan(builder)` adds to a test plan. Each keeps its author and
 * its time. The builder starts on `startDate`, which defaults to the app's date.
 */
export function renderPlan(buildPlan, { startDate = '2027-01-19', ...options } = {}) {
  const builder = createTestPlan({ today: startDate });
  buildPlan(builder);
  return renderApp({
    changes: listChanges(builder.actions, 'alex'),
    partnerChanges: listChanges(builder.actions, 'sam'),
    ...options,
  });
}
