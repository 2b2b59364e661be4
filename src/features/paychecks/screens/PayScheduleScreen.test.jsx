import { screen } from '@testing-library/react-native';

import { chooseOption, toggleSwitch } from '../../../../test/support/formActions';
import { renderPlan } from '../../../../test/support/renderPlan';
import { renderPlanner } from '../../../../test/support/renderPlanner';
import { enterText, pressButton } from '../../../../test/support/screenActions';
import { buildPayScheduleChanges } from '../../../domain/paySchedule';

const SEMIMONTHLY = { frequency: 'semimonthly', daysOfMonth: [15, 31], expectedAmount: 900_00 };

function renderPartnerSchedule() {
  return renderPlan(() => {}, {
    partnerChanges: buildPayScheduleChanges({ id: 'sam' }, SEMIMONTHLY),
    route: { name: 'PaySchedule', params: { memberId: 'sam' } },
  });
}

test('fills in the planner from which it was set', async () => {
  const app = await renderPlanner();

  await pressButton(app, /Set a pay schedule/);
  await chooseOption(app, 'Once a month');
  await enterText(app, 'Usual take-home pay', '$2,150');
  await pressButton(app, 'Save schedule');

  expect(screen.getByLabelText('Paycheck amount')).toHaveDisplayValue('2150');
  expect(screen.getByRole('button', { name: /^Next payday/ })).toHaveTextContent(/Feb 15/);
});

test('previews paydays moved before weekends', async () => {
  const app = await renderPartnerSchedule();

  await toggleSwitch(app, 'Paid early before weekends');

  const dates = screen.getAllByText(/^\w{3}, \w{3} \d+$/).map((text) => text.props.children);
  expect(dates).toEqual(['Fri, Jan\u00a029', 'Mon, Feb\u00a015', 'Fri, Feb\u00a026', 'Mon, Mar\u00a015']);
});

test('requires a payday for weekly pay', async () => {
  const app = await renderPartnerSchedule();

  await chooseOption(app, 'Every week');
  await pressButton(app, 'Save schedule');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a date.');
});

test('refuses the same day twice', async () => {
  const app = await renderPartnerSchedule();

  await pressButton(app, /^Second payday/);
  await chooseOption(app, '15th');

  expect(screen.getByRole('alert')).toHaveTextContent(/different day/);
});

test('clears the schedule for irregular pay', async () => {
  const app = await renderPartnerSchedule();

  await chooseOption(app, 'Irregular');
  await pressButton(app, 'Save schedule');

  expect(app.getRecords('profiles').find(({ id }) => id === 'sam').paySchedule).toBeNull();
});
