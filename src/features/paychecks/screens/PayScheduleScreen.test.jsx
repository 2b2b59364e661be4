import { fireEvent, screen } from '@testing-library/react-native';

import { renderPlanner } from '../../../../test/support/renderPlanner';
import { enterText, pressButton } from '../../../../test/support/screenActions';

const SEMIMONTHLY = { frequency: 'semimonthly', daysOfMonth: [15, 31], expectedAmount: 900_00 };

function renderPartnerSchedule() {
  return renderPlanner((builder) => builder.setPaySchedule('sam', SEMIMONTHLY), {
    route: { name: 'PaySchedule', params: { memberId: 'sam' } },
  });
}

async function pressControl(app, role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await app.waitForIdle();
}

test('fills in the planner from which it was set', async () => {
  const app = await renderPlanner();

  await pressButton(app, /Set a pay schedule/);
  await pressControl(app, 'radio', 'Once a month');
  await enterText(app, 'Usual take-home pay', '$2,150');
  await pressButton(app, 'Save schedule');

  expect(screen.getByLabelText('Paycheck amount')).toHaveDisplayValue('2150');
  expect(screen.getByRole('button', { name: /^Next payday/ })).toHaveTextContent(/Feb 15/);
});

test('previews paydays moved before weekends', async () => {
  const app = await renderPartnerSchedule();

  await pressControl(app, 'switch', 'Paid early before weekends');

  const dates = screen.getAllByText(/^\w{3}, \w{3} \d+$/).map((text) => text.props.children);
  expect(dates).toEqual(['Fri, Jan 29', 'Mon, Feb 15', 'Fri, Feb 26', 'Mon, Mar 15']);
});

test('requires a payday for weekly pay', async () => {
  const app = await renderPartnerSchedule();

  await pressControl(app, 'radio', 'Every week');
  await pressButton(app, 'Save schedule');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a date.');
});

test('refuses the same day twice', async () => {
  const app = await renderPartnerSchedule();

  await pressButton(app, /^Second payday/);
  await pressControl(app, 'radio', '15th');

  expect(screen.getByRole('alert')).toHaveTextContent(/different day/);
});

test('clears the schedule for irregular pay', async () => {
  const app = await renderPartnerSchedule();

  await pressControl(app, 'radio', 'Irregular');
  await pressButton(app, 'Save schedule');

  expect(app.getRecords('profiles').find(({ id }) => id === 'sam').paySchedule).toBeNull();
});
