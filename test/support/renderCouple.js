import { renderApp } from './renderApp';
import { createTestPlan } from './testPlan';

/**
 * Renders a Pro plan in which each record that `buildPlan(builder)` adds keeps its author and its time.
 * The other options are those of `renderApp`.
 */
export function renderCouple(buildPlan, options) {
  const builder = createTestPlan({ today: '2027-01-19' });
  buildPlan(builder);

  const listChanges = (authorId) =>
    builder.actions
      .filter(({ userId }) => userId === authorId)
      .flatMap(({ changes, time }) => changes.map((change) => ({ ...change, editTime: time })));
  // Virtualized lists set state from timers, which would fire outside act().
  jest.useFakeTimers();
  return renderApp({
    isPro: true,
    changes: listChanges('alex'),
    partnerChanges: listChanges('sam'),
    ...options,
  });
}
