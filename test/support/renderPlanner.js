import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { SAM } from './testHousehold';
import { createTestPlan } from './testPlan';

/**
 * Renders the planner, unless `appOptions` names another `route`. `buildPlan(builder)` adds records to a test
 * plan that starts on 2027-01-19, the app's date.
 */
export function renderPlanner(buildPlan, appOptions) {
  const builder = createTestPlan({ today: '2027-01-19' });
  buildPlan?.(builder);
  const changes = builder.actions.flatMap((action) => action.changes);
  // Sam's default profile is seeded after Alex's changes, and would override them.
  const partnerChanges = changes.filter((change) => change.recordId === SAM.id);
  return renderApp({ changes, partnerChanges, route: { name: 'PaycheckPlanner' }, ...appOptions });
}

/** Focuses the input labelled `label`, replaces its text and leaves it. */
export function fillAmount(label, text) {
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
}
