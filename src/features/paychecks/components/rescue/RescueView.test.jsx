import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { fillAmount, renderPlanner } from '../../../../../test/support/renderPlanner';
import { enterText, pressButton } from '../../../../../test/support/screenActions';
import { buildPayScheduleChanges } from '../../../../domain/paySchedule';

const getRow = (name) => screen.getByRole('button', { name: new RegExp(name) });
const queryRescueHeading = () => screen.queryByRole('heading', { name: 'Debt Rescue' });

function addEssentials(builder) {
  builder.addBill({ id: 'rent', name: 'Rent', amount: 900_00, dueDay: 20 });
  builder.addDebt({ id: 'car', name: 'Car loan', minimum: 300_00, dueDay: 22 });
}

/** Enters a paycheck of 1,000 against Essentials of 1,200. */
async function renderRescue(appOptions) {
  const app = await renderPlanner(addEssentials, appOptions);
  fillAmount('Paycheck amount', '1000');
  await app.waitForIdle();
  return app;
}

async function moveUp(app, name) {
  fireEvent(getRow(name), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  await app.waitForIdle();
}

// The list scrolls during a drag through the scroll view's native tag, which the preset's mock lacks.
beforeAll(() => {
  ScrollView.prototype.getScrollableNode.mockReturnValue(1);
});

test('stays closed while the amount is being typed', async () => {
  const app = await renderPlanner(addEssentials);

  await enterText(app, 'Paycheck amount', '21');

  expect(queryRescueHeading()).toBeNull();
});

test('stays closed when the amount is left for a chip', async () => {
  const app = await renderPlanner(addEssentials);
  const input = screen.getByLabelText('Paycheck amount');
  fireEvent.changeText(input, '1000');

  await pressButton(app, /^Next payday/);
  fireEvent(input, 'blur');

  expect(queryRescueHeading()).toBeNull();
});

test('returns to the amount from the paycheck’s total', async () => {
  const app = await renderRescue();

  await pressButton(app, /\$1,000 paycheck/);

  expect(screen.getByLabelText('Paycheck amount')).toHaveDisplayValue('1000');
});

test('opens with the shortfall on the last item', async () => {
  await renderRescue();

  expect(getRow('Rent')).toHaveTextContent(/\$900\.00Covered/);
  expect(screen.getByText('The money runs out here')).toBeOnTheScreen();
  expect(getRow('Car loan')).toHaveTextContent(/\$200\.00 short\$100 of \$300 covered/);
});

test('returns to the planner on a back gesture', async () => {
  const app = await renderRescue();

  await app.goBack();

  expect(screen.getByRole('status')).toHaveAccessibleName('$200.00 still needed for Essentials');
});

test('moves the shortfall with an accessibility action', async () => {
  const app = await renderRescue();

  await moveUp(app, 'Car loan');

  expect(getRow('Rent')).toHaveTextContent(/\$200\.00 short/);
});

test('logs a changed order with its author', async () => {
  const app = await renderRescue();
  await moveUp(app, 'Car loan');

  await pressButton(app, 'Save rescue plan');

  expect(app.getRecords('rescueOverrides')).toMatchObject([
    { createdBy: 'alex', targetIds: ['car', 'rent'] },
  ]);
});

test('applies the last saved order', async () => {
  const fields = { paycheckId: 'earlier', order: ['car-old', 'rent-old'], targetIds: ['car', 'rent'] };
  const app = await renderRescue({
    partnerChanges: [{ collection: 'rescueOverrides', recordId: 'override', fields }],
  });

  await pressButton(app, 'Use our last order');

  expect(getRow('Rent')).toHaveTextContent(/\$200\.00 short/);
});

test('gives the amount freed from a line to a bucket', async () => {
  const app = await renderRescue();

  await pressButton(app, /Rent/);
  await enterText(app, 'From this paycheck', '750');
  await pressButton(app, 'Done');
  await pressButton(app, 'Put the rest here');

  expect(screen.getByLabelText('Groceries')).toHaveDisplayValue('150');
  expect(screen.getByRole('button', { name: 'Save rescue plan' })).toBeEnabled();
});

test('focuses the first bucket when money is kept for other needs', async () => {
  const app = await renderRescue();

  await pressButton(app, 'Keep some for food or other needs');

  expect(screen.getByLabelText('Groceries')).toHaveProp('autoFocus', true);
});

test('offers to record the paycheck that covers the shortfall next', async () => {
  const schedule = { frequency: 'monthly', daysOfMonth: [19], expectedAmount: 1000_00 };
  const app = await renderRescue({
    route: { name: 'PaycheckPlanner', params: { earnerId: 'alex' } },
    partnerChanges: buildPayScheduleChanges({ id: 'sam' }, schedule),
  });

  await pressButton(app, 'Save and record it next');

  expect(screen.getByRole('button', { name: /Sam$/ })).toBeVisible();
  expect(getRow('Car loan')).toHaveTextContent(/Carried forward · due Jan 22\$200\.00/);
});
