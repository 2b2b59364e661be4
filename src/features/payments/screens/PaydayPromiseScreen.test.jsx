import { fireEvent, screen } from '@testing-library/react-native';

import { renderPlan } from '../../../../test/support/renderPlan';
import { getVisaBalance, renderPromise, VISA_MINIMUM } from '../../../../test/support/renderPromise';
import { enterText, pressButton } from '../../../../test/support/screenActions';
import { buildArchiveDebtChanges } from '../../../domain/debts/debtChanges';
import { selectCommitment } from '../../../store/selectors/commitments';

const getPaycheckId = (app) => app.getRecords('paychecks')[0].id;

describe('Payday Promise', () => {
  test('closes once every line is confirmed as planned', async () => {
    const app = await renderPromise();

    await pressButton(app, 'Confirm several at once');
    await pressButton(app, 'Confirm 2 lines · $1,000');

    expect(screen.getByText('This paycheck is closed')).toBeOnTheScreen();
  });

  test('confirms the lines of every paycheck at once from Open commitments', async () => {
    const app = await renderPromise({
      after: (builder) => builder.recordPaycheck({ earnerId: 'sam', amount: 500_00 }),
    });
    await app.navigate('Commitments');

    await pressButton(app, 'Confirm several at once');
    await pressButton(app, 'Confirm 3 lines · $1,500');

    expect(app.getRecords('confirmations')).toHaveLength(3);
  });

  test('confirms a former partner’s lines as paid by the user', async () => {
    const app = await renderPromise({ paycheck: { earnerId: 'former-partner' } });

    await pressButton(app, 'Confirm several at once');
    await pressButton(app, 'Confirm 2 lines · $1,000');

    expect(app.getRecords('confirmations')).toMatchObject([{ paidBy: 'alex' }, { paidBy: 'alex' }]);
  });

  test('names the payer of a line whose rest the other member skipped', async () => {
    await renderPromise({
      after(builder) {
        builder.confirmPayment(VISA_MINIMUM, { amount: 60_00, paidBy: 'sam' });
        builder.skipCommitment(VISA_MINIMUM, 'Car repair');
      },
    });

    expect(screen.getByRole('button', { name: /^Visa card/ })).toHaveTextContent(/Sam · Jan 19/);
  });

  test('leaves an unchecked line open', async () => {
    const app = await renderPromise();

    await pressButton(app, 'Confirm several at once');
    fireEvent.press(screen.getByRole('checkbox', { name: /^Visa card/ }));
    await pressButton(app, 'Confirm 1 line · $900');

    expect(screen.getByText('$100 open')).toBeOnTheScreen();
  });

  test('keeps set-aside money apart from what is open', async () => {
    await renderPromise({
      before(builder) {
        builder.addBill({ amount: 400_00, dueDay: 3 });
        builder.setPaySchedule('alex', { frequency: 'monthly', daysOfMonth: [1], expectedAmount: 300_00 });
      },
    });

    expect(screen.getByRole('button', { name: /^Rent/ })).toHaveTextContent(/Set aside for Feb 3/);
    expect(screen.getByText('$200 set aside')).toBeOnTheScreen();
    expect(screen.getByText('$800 open')).toBeOnTheScreen();
  });

  test('shows what Debt Rescue left short', async () => {
    await renderPromise({ paycheck: { amount: 70_00 } });

    expect(screen.getByRole('button', { name: /Short/ })).toHaveTextContent(/Visa card.*\$30\.00/);
  });

  test('names the author of a rescue override', async () => {
    const app = await renderPromise({ paycheck: { amount: 70_00 } });
    const fields = { paycheckId: getPaycheckId(app), order: [], targetIds: [] };

    await app.savePartnerChanges([{ collection: 'rescueOverrides', recordId: 'override', fields }]);

    expect(screen.getByText('Sam changed the Debt Rescue order.')).toBeOnTheScreen();
  });

  test('offers to assign the money that a deleted debt released', async () => {
    const app = await renderPromise();

    await app.savePartnerChanges(buildArchiveDebtChanges('visa'));
    expect(screen.getByText('$100 left to assign')).toBeOnTheScreen();
    await pressButton(app, 'Assign it');

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'PaycheckPlanner',
      params: { paycheckId: getPaycheckId(app) },
    });
  });

  test('links to a possible duplicate', async () => {
    const app = await renderPromise({ after: (builder) => builder.recordPaycheck({ amount: 750_00 }) });

    await pressButton(app, 'Compare');

    expect(screen.getByText('of $750 planned')).toBeOnTheScreen();
  });

  test('says so when the partner deletes the paycheck', async () => {
    const app = await renderPromise();

    await app.savePartnerChanges([
      { collection: 'paychecks', recordId: getPaycheckId(app), fields: { deleted: true } },
    ]);

    expect(screen.getByRole('heading', { name: 'This paycheck was deleted' })).toBeOnTheScreen();
  });

  test('masks every amount while amounts are hidden', async () => {
    const app = await renderPromise({
      after: (builder) => builder.confirmPayment(VISA_MINIMUM, { amount: 60_00 }),
    });

    await pressButton(app, 'Hide amounts');

    expect(screen.queryAllByText(/\$\d/)).toEqual([]);
  });
});

describe('Obligation', () => {
  const renderObligation = () =>
    renderPlan((builder) => builder.addDebt({ id: 'visa', balance: 500_00, minimum: 100_00, dueDay: 22 }), {
      route: { name: 'Obligation', params: VISA_MINIMUM },
    });
  const getAmountDue = (app, dueMonth) =>
    selectCommitment(app.planStore.getState(), { targetId: 'visa', dueMonth }).amount;

  test('that is partly set aside shows what is left to fund in its row', async () => {
    await renderPlan(
      (builder) => {
        builder.addBill({ amount: 400_00, dueDay: 3 });
        builder.setPaySchedule('alex', { frequency: 'monthly', daysOfMonth: [1], expectedAmount: 300_00 });
        builder.recordPaycheck({ amount: 1000_00 });
      },
      { route: { name: 'Upcoming' } },
    );

    expect(screen.getByRole('button', { name: /^Rent/ })).toHaveTextContent(/\$300 left to fund/);
  });

  test('lists the paycheck that funds it', async () => {
    const app = await renderPromise();

    await pressButton(app, /^Visa card/);
    await pressButton(app, 'More options');

    expect(screen.getByRole('button', { name: /^Jan 19 paycheck/ })).toHaveTextContent(/Alex\$100\.00/);
  });

  test('"Already paid" pays what is due', async () => {
    const app = await renderObligation();

    await pressButton(app, 'Already paid');

    expect(getVisaBalance(app)).toBe(400_00);
  });

  test('"Not due this month" cancels it', async () => {
    const app = await renderObligation();

    await pressButton(app, /^Not due this month/);

    expect(getAmountDue(app, '2027-01')).toBe(0);
  });

  test('"Not due this month" can be taken back from the paycheck', async () => {
    const app = await renderPromise();
    await app.navigate('Obligation', VISA_MINIMUM);
    await pressButton(app, /^Not due this month/);

    await pressButton(app, /^Visa card/);
    await pressButton(app, 'It’s due after all');

    expect(screen.getByRole('button', { name: /^Visa card/ })).toHaveTextContent(/\$100\.00Assigned/);
  });

  async function closeAfterCorrection(buttonName) {
    const app = await renderObligation();
    await pressButton(app, /^Correct this month’s amount/);
    await enterText(app, 'How much is due in January?', '112.50');
    await pressButton(app, buttonName);
    await pressButton(app, 'Close');
  }

  test('asks before discarding an unsaved correction', async () => {
    await closeAfterCorrection('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes without a prompt after a saved correction', async () => {
    await closeAfterCorrection('Save amount');

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('corrects the amount of one month only', async () => {
    const app = await renderObligation();

    await pressButton(app, /^Correct this month’s amount/);
    await enterText(app, 'How much is due in January?', '112.50');
    await pressButton(app, 'Save amount');

    expect(getAmountDue(app, '2027-01')).toBe(112_50);
    expect(getAmountDue(app, '2027-02')).toBe(100_00);
  });
});
