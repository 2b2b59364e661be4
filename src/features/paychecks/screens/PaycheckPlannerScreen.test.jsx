import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { choosePayoffPlan } from '../../../../test/support/choosePayoffPlan';
import { chooseOption } from '../../../../test/support/formActions';
import {
  BIWEEKLY_SCHEDULE,
  fillAmount,
  renderPayday,
  renderPlanner,
} from '../../../../test/support/renderPlanner';
import { enterText, pressButton } from '../../../../test/support/screenActions';
import { buildPayScheduleChanges } from '../../../domain/paySchedule';

const getCounter = () => screen.getByRole('status');
const getText = (node) => (typeof node === 'string' ? node : node.children.map(getText).join(''));
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

test('prefills the amount, earner and dates from the pay schedule', async () => {
  const partnerChanges = buildPayScheduleChanges(
    { id: 'sam' },
    { ...BIWEEKLY_SCHEDULE, anchorDate: '2027-01-15' },
  );

  await renderPlanner(undefined, { partnerChanges });

  expect(screen.getByLabelText('Paycheck amount')).toHaveDisplayValue('1000');
  expect(screen.getByRole('button', { name: /Sam$/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Date/ })).toHaveTextContent(/Jan 15/);
  expect(screen.getByRole('button', { name: /^Next payday/ })).toHaveTextContent(/Jan 29/);
});

test('leaves the partner’s payday for today when the earner changes', async () => {
  const partnerChanges = buildPayScheduleChanges(
    { id: 'sam' },
    { ...BIWEEKLY_SCHEDULE, anchorDate: '2027-01-15' },
  );
  const app = await renderPlanner(undefined, { partnerChanges });

  await pressButton(app, /Sam$/);
  await chooseOption(app, 'Alex');

  expect(screen.getByRole('button', { name: /^Date/ })).toHaveTextContent(/Jan 19/);
});

async function changeNextPayday(app, date) {
  await pressButton(app, /^Next payday/);
  await enterText(app, 'date picker', date);
  await pressButton(app, 'Done');
}

test('protects what is due before a changed next payday', async () => {
  const app = await renderPayday((builder) => builder.addBill({ amount: 200_00, dueDay: 5 }));

  await changeNextPayday(app, '2027-02-10');

  expect(getCounter()).toHaveAccessibleName('$750.00 left to assign');
});

test('resets a changed next payday to the scheduled one', async () => {
  const app = await renderPayday();
  await changeNextPayday(app, '2027-02-10');

  await pressButton(app, /^Reset next payday/);

  expect(screen.getByRole('button', { name: /^Next payday/ })).toHaveTextContent(/Feb 2$/);
});

test('clears a chosen next payday when no pay schedule gives one', async () => {
  const app = await renderPlanner();
  await changeNextPayday(app, '2027-02-10');

  await pressButton(app, 'Clear the next payday');

  expect(screen.getByRole('button', { name: /^Next payday/ })).toHaveTextContent(/Add$/);
});

test('masks the planner and an Essential’s sheet while amounts are hidden', async () => {
  const app = await renderPayday(undefined, { preferences: { areAmountsHidden: true } });

  await pressButton(app, /Visa card/);

  expect(screen.queryAllByText(/\$[1-9]/, { includeHiddenElements: true })).toHaveLength(0);
});

test('hides the paycheck from screen readers while amounts are hidden', async () => {
  await renderPayday(undefined, { preferences: { areAmountsHidden: true } });

  expect(screen.getByLabelText('Paycheck amount')).toHaveDisplayValue('Amount hidden');
});

test('reveals hidden amounts without leaving the planner', async () => {
  const app = await renderPayday(undefined, { preferences: { areAmountsHidden: true } });

  await pressButton(app, 'Show amounts');

  expect(screen.getByRole('button', { name: /^Visa/ })).toHaveTextContent(/\$50\.00/);
});

test('disables Save while 10 is left to assign', async () => {
  await renderPayday();

  fillAmount('Groceries', '940');

  expect(getCounter()).toHaveTextContent(/\$10\.00 left to assign/);
  expect(getSaveButton()).toBeDisabled();
});

test('announces an excess of 0.02', async () => {
  const app = await renderPayday();
  const announceSpy = jest.spyOn(app.services.screenReader, 'announce');

  fillAmount('Groceries', '950.02');

  await waitFor(() => expect(announceSpy).toHaveBeenCalledWith('$0.02 over'));
});

test('keeps invalid text, explains it and blocks Save', async () => {
  await renderPayday((builder) => builder.addBucket({ name: 'Fun' }));
  fillAmount('Groceries', '950');

  fillAmount('Fun', '€20');

  expect(screen.getByLabelText('Fun')).toHaveDisplayValue('€20');
  expect(screen.getByRole('alert')).toHaveTextContent(/another currency/);
  expect(getSaveButton()).toBeDisabled();
});

test('re-renders only the edited row and the totals on a keystroke', async () => {
  await renderPayday((builder) => builder.addBucket({ name: 'Fun' }));
  fillAmount('Fun', '7');
  fireEvent(screen.getByLabelText('Groceries'), 'focus');
  // A host element gets a new props object on each render of its component.
  const previousProps = new Set(screen.getAllByRole('text').map((text) => text.props));

  fireEvent.changeText(screen.getByLabelText('Groceries'), '5');

  const renderedTexts = screen.getAllByRole('text').filter((text) => !previousProps.has(text.props));
  const sectionTotal = ['$12.00', '.00'];
  const row = ['Groceries', 'Put the rest here'];
  const counter = within(getCounter()).getAllByRole('text').map(getText);
  expect(renderedTexts.map(getText)).toEqual([...sectionTotal, ...row, ...counter, 'Save']);
});

test('saves once on a double tap and shows the Payday Promise', async () => {
  const app = await renderPayday();
  await pressButton(app, 'Put the rest here');
  const saveButton = getSaveButton();

  await app.runAction(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(app.getRecords('paychecks')).toMatchObject([{ amount: 1000_00, status: 'planned' }]);
  expect(app.getCurrentRoute().name).toBe('PaydayPromise');
});

test('sets aside what the next paycheck cannot cover in one tap', async () => {
  const app = await renderPayday((builder) => builder.addBill({ name: 'Rent', amount: 1265_00, dueDay: 3 }));

  await pressButton(app, 'Set aside');

  expect(screen.getByLabelText('Toward Rent')).toHaveDisplayValue('265');
});

test('adds extra to a chosen debt', async () => {
  const app = await renderPayday();

  await pressButton(app, 'Extra to a debt');
  await pressButton(app, /0% APR/);
  await pressButton(app, 'Put the rest here');

  expect(screen.getByLabelText('Extra to Visa card')).toHaveDisplayValue('950');
});

test('offers a debt for an extra at its promotional APR', async () => {
  const promotion = { aprMilliPercent: 1_990, endMonth: '2027-06' };
  const app = await renderPayday((builder) =>
    builder.addDebt({ name: 'Store card', aprMilliPercent: 29_990, promotion }),
  );

  await pressButton(app, 'Extra to a debt');

  expect(screen.getByRole('button', { name: /^Store card/ })).toHaveTextContent(/1\.99% APR/);
});

test('repeats the previous plan', async () => {
  const app = await renderPayday((builder) =>
    builder.recordPaycheck({ date: '2027-01-05', amount: 700_00, extraAmounts: { visa: 300_00 } }),
  );

  await pressButton(app, 'Same as last time');

  expect(screen.getByLabelText('Groceries')).toHaveDisplayValue('400');
  expect(screen.getByLabelText('Extra to Visa card')).toHaveDisplayValue('300');
});

test('prefills a recurring bucket on Pro', async () => {
  const recurring = { interval: 'monthly', amount: 45_00, startDate: '2027-01-22' };

  await renderPayday((builder) => builder.addBucket({ name: 'Gym', recurring }), { isPro: true });

  expect(screen.getByLabelText('Gym')).toHaveDisplayValue('45');
});

test('offers the extra of the chosen payoff plan', async () => {
  const choosePlan = (builder) => choosePayoffPlan(builder, { extraMonthly: 120_00 });
  const app = await renderPayday(choosePlan, { isPro: true });

  await pressButton(app, 'Payoff plan: $120 to Visa card');

  expect(screen.getByLabelText('Extra to Visa card')).toHaveDisplayValue('120');
});

test('omits a goal that is read-only after a lapse', async () => {
  const addGoals = (builder) => ['Trip', 'Sofa'].forEach((name) => builder.addBucket({ name, kind: 'goal' }));

  await renderPayday(addGoals, { hasLapsed: true });

  expect(screen.queryByLabelText('Sofa')).toBeNull();
  expect(screen.getByText(/1 bucket is read-only/)).toBeVisible();
});

test('keeps the entered amounts while a bucket is added', async () => {
  const app = await renderPayday();
  fillAmount('Groceries', '400');

  await pressButton(app, 'New bucket');
  await enterText(app, 'Name', 'Pets');
  await pressButton(app, 'Save bucket');

  expect(screen.getByLabelText('Pets')).toBeOnTheScreen();
  expect(screen.getByLabelText('Groceries')).toHaveDisplayValue('400');
});
