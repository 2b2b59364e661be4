import { fireEvent, screen } from '@testing-library/react-native';

import { renderPlan } from './renderPlan';

/** Like `renderPlan`, and opens the planner on a new paycheck. */
export function renderPlanner(buildPlan = () => {}, appOptions) {
  return renderPlan(buildPlan, { route: { name: 'PaycheckPlanner' }, ...appOptions });
}

/** Focuses the input labelled `label`, replaces its text and leaves it. */
export function fillAmount(label, text) {
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
}
