import { fireEvent, screen } from '@testing-library/react-native';

import { renderPlan } from './renderPlan';

export const BIWEEKLY_SCHEDULE = { frequency: 'biweekly', anchorDate: '2027-01-19', expectedAmount: 1000_00 };

/** Like `renderPlan`, and opens the planner on a new paycheck. */
export function renderPlanner(buildPlan = () => {}, appOptions) {
  return renderPlan(buildPlan, { route: { name: 'PaycheckPlanner' }, ...appOptions });
}

/** Opens a scheduled paycheck of 1,000 that protects a minimum of 50. */
export function renderPayday(buildPlan, appOptions) {
  return renderPlanner((builder) => {
    builder.addDebt({ id: 'visa', minimum: 50_00, dueDay: 25 });
    builder.setPaySchedule('alex', BIWEEKLY_SCHEDULE);
    buildPlan?.(builder);
  }, appOptions);
}

/** Focuses the input labelled `label`, replaces its text and leaves it. */
export function fillAmount(label, text) {
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
}
