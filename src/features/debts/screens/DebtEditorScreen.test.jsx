import { fireEvent, screen } from '@testing-library/react-native';

import { chooseOption, pickOption, toggleSwitch } from '../../../../test/support/formActions';
import { renderPlan } from '../../../../test/support/renderPlan';
import { enterText, pressButton } from '../../../../test/support/screenActions';

const NEW_DEBT_ROUTE = { name: 'DebtEditor' };
const VISA_ROUTE = { name: 'DebtEditor', params: { debtId: 'visa' } };

const renderNewDebt = () => renderPlan(() => {}, { route: NEW_DEBT_ROUTE });

const renderVisa = (values, options) =>
  renderPlan((builder) => builder.addDebt({ id: 'visa', ...values }), { route: VISA_ROUTE, ...options });

async function fillDebt(app) {
  await enterText(app, 'Name', 'Store card');
  await enterText(app, 'Balance', '$1,860.25');
  await enterText(app, 'APR', '19.99%');
  await enterText(app, 'Minimum payment', '60');
  await pickOption(app, 'Due day', '18th');
}

describe('a new debt', () => {
  test('is saved once on a double tap, with its first lender balance', async () => {
    const app = await renderNewDebt();
    await fillDebt(app);
    await chooseOption(app, 'Sam');

    fireEvent.press(screen.getByRole('button', { name: 'Save debt' }));
    await pressButton(app, 'Save debt');

    expect(app.getRecords('debts')).toMatchObject([
      { name: 'Store card', aprMilliPercent: 19_990, minimum: 60_00, dueDay: 18, borrowerId: 'sam' },
    ]);
    expect(app.getRecords('balanceUpdates')).toMatchObject([{ balance: 1860_25, asOfDate: '2027-01-19' }]);
  });

  test('gets a message at each empty field', async () => {
    const app = await renderNewDebt();

    await pressButton(app, 'Save debt');

    expect(screen.getByText('Enter a name.')).toBeVisible();
    expect(screen.getAllByText('Enter an amount.')).toHaveLength(2);
    expect(screen.getByText('Enter the rate, or 0 if there’s none.')).toBeVisible();
    expect(screen.getByText('Choose a day of the month.')).toBeVisible();
  });

  test('cannot be saved beyond the limit of a plan', async () => {
    function addMaxDebts(builder) {
      for (let debtIndex = 0; debtIndex < 200; debtIndex += 1) builder.addDebt();
    }

    await renderPlan(addMaxDebts, { route: NEW_DEBT_ROUTE });

    expect(screen.getByText(/^A plan holds up to 200 debts/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save debt' })).toBeDisabled();
  });
});

describe('the minimum', () => {
  test.each([
    ['6000', 'Enter an amount up to the $1,860.25 balance.'],
    ['0', 'Enter an amount above $0.'],
  ])('is refused when typed as %s', async (minimumText, message) => {
    const app = await renderVisa({ balance: 1860_25 });

    await enterText(app, 'Minimum payment', minimumText);
    await pressButton(app, 'Save changes');

    expect(screen.getByText(message)).toBeVisible();
  });

  test('is refused without revealing a hidden balance', async () => {
    const app = await renderVisa({ balance: 1860_25 }, { preferences: { areAmountsHidden: true } });

    await enterText(app, 'Minimum payment', '6000');
    await pressButton(app, 'Save changes');

    expect(screen.getByText('Enter an amount up to the $•••• balance.')).toBeVisible();
  });

  test('does not block a balance that falls below it', async () => {
    const app = await renderVisa({ minimum: 50_00 });

    await enterText(app, 'Balance', '20');
    await pressButton(app, 'Save changes');

    expect(app.getRecords('balanceUpdates').at(-1).balance).toBe(20_00);
  });
});

describe('an edit', () => {
  test('keeps a field that the partner changed while the editor was open', async () => {
    const app = await renderVisa();
    await app.savePartnerChanges([{ collection: 'debts', recordId: 'visa', fields: { dueDay: 3 } }]);

    await enterText(app, 'Name', 'Travel card');
    await pressButton(app, 'Save changes');

    expect(app.getRecords('debts')).toMatchObject([{ name: 'Travel card', dueDay: 3 }]);
  });

  test('is not discarded without a question', async () => {
    const app = await renderVisa();
    await enterText(app, 'Name', 'Travel card');

    await app.goBack();

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  });

  test('that sets the balance to 0 is celebrated', async () => {
    const app = await renderVisa();

    await enterText(app, 'Balance', '0');
    await pressButton(app, 'Save changes');

    expect(screen.getByRole('heading', { name: 'Visa card is paid off' })).toBeVisible();
  });
});

describe('a promotion', () => {
  test('is saved on Pro', async () => {
    const app = await renderVisa({}, { isPro: true });
    await pressButton(app, 'More options');
    await toggleSwitch(app, 'Promotional rate');

    await enterText(app, 'Promotional APR', '1.9');
    await pickOption(app, 'Last month at this rate', 'June 2027');
    await pressButton(app, 'Save changes');

    expect(app.getRecords('debts')[0].promotion).toEqual({ aprMilliPercent: 1900, endMonth: '2027-06' });
  });

  test('leads to the Paywall on the free tier', async () => {
    const app = await renderVisa();
    await pressButton(app, 'More options');

    await toggleSwitch(app, 'Promotional rate');

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'promotions' } });
  });

  test('survives a rename after a lapse', async () => {
    const promotion = { aprMilliPercent: 0, endMonth: '2027-06' };
    const app = await renderVisa({ promotion }, { hasLapsed: true });

    await enterText(app, 'Name', 'Travel card');
    await pressButton(app, 'Save changes');

    expect(app.getRecords('debts')).toMatchObject([{ name: 'Travel card', promotion }]);
  });
});

describe('deleting', () => {
  test('names the open lines that it releases', async () => {
    function addPlannedVisa(builder) {
      builder.addDebt({ id: 'visa', dueDay: 25 });
      builder.recordPaycheck({ amount: 1000_00 });
    }
    const app = await renderPlan(addPlannedVisa, { route: VISA_ROUTE });

    await pressButton(app, 'Delete debt');

    expect(screen.getByText('This open line goes back to its paycheck as left to assign:')).toBeVisible();
    expect(screen.getByText('Jan 19 paycheck')).toBeVisible();
    expect(screen.getByText('Due Jan 25')).toBeVisible();
  });

  test('says when a released past-due line was due', async () => {
    function addPastDueVisa(builder) {
      builder.addDebt({ id: 'visa', dueDay: 15 });
      builder.recordPaycheck({ amount: 1000_00 });
    }
    const app = await renderPlan(addPastDueVisa, { route: VISA_ROUTE, startDate: '2027-01-10' });

    await pressButton(app, 'Delete debt');

    expect(screen.getByText('Was due Jan 15')).toBeVisible();
  });

  test('archives the debt and closes its detail too', async () => {
    const app = await renderVisa({}, { route: { name: 'Debts' } });
    await pressButton(app, /Visa card/);
    await pressButton(app, 'Edit debt');

    await pressButton(app, 'Delete debt');
    await pressButton(app, 'Delete');

    expect(app.getRecords('debts')[0].archived).toBe(true);
    expect(app.getCurrentRoute().name).toBe('Debts');
  });
});
