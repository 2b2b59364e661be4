import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { chooseOption } from '../../../../test/support/formActions';
import { renderPlan } from '../../../../test/support/renderPlan';
import {
  buildPartnerPayment,
  getVisaBalance,
  renderPromise,
  VISA_MINIMUM,
} from '../../../../test/support/renderPromise';
import { enterText, pressButton } from '../../../../test/support/screenActions';

const AMOUNT_LABEL = 'How much did you pay?';

const getVisaRow = () => screen.getByRole('button', { name: /^Visa card/ });
const payPart = (builder) => builder.confirmPayment(VISA_MINIMUM, { amount: 60_00 });

async function openVisaLine(options) {
  const app = await renderPromise(options);
  await pressButton(app, /^Visa card/);
  return app;
}

describe('a planned line', () => {
  test('is confirmed once by a double tap, with one haptic', async () => {
    const app = await openVisaLine();
    const button = screen.getByRole('button', { name: 'Confirm $100 paid' });

    fireEvent.press(button);
    fireEvent.press(button);
    await app.waitForIdle();

    expect(app.getRecords('confirmations')).toMatchObject([
      { amount: 100_00, date: '2027-01-19', paidBy: 'alex' },
    ]);
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['60', 'Partial · $40 stays open', /Alex paid \$60 of \$100.*Partial/],
    ['120', '$20 more than planned', /\$120\.00Confirmed/],
  ])('paid with %s reads "%s"', async (amountText, comparison, expectedRowText) => {
    const app = await openVisaLine();

    await enterText(app, AMOUNT_LABEL, amountText);
    expect(screen.getByText(comparison)).toBeOnTheScreen();
    await pressButton(app, `Confirm $${amountText} paid`);

    expect(getVisaRow()).toHaveTextContent(expectedRowText);
  });

  test('records who paid and the note', async () => {
    const app = await openVisaLine();

    await chooseOption(app, 'Both');
    await enterText(app, 'Note (optional)', 'Joint account');
    await pressButton(app, 'Confirm $100 paid');

    expect(app.getRecords('confirmations')).toMatchObject([{ paidBy: 'both', note: 'Joint account' }]);
  });

  test('refuses 0 and points to Skip', async () => {
    const app = await openVisaLine();

    await enterText(app, AMOUNT_LABEL, '0');
    await pressButton(app, 'Confirm');

    expect(screen.getByText('Nothing paid? Choose “Skip this time” instead.')).toBeOnTheScreen();
    expect(app.getRecords('confirmations')).toEqual([]);
  });

  test('is skipped with a reason', async () => {
    const app = await openVisaLine();

    await pressButton(app, 'Skip this time');
    await chooseOption(app, 'Next payday');
    await pressButton(app, 'Skip $100');

    expect(getVisaRow()).toHaveTextContent(/Alex · “Next payday”.*Skipped/);
  });

  test('offers the remainder of a partial payment', async () => {
    const app = await openVisaLine({ after: payPart });

    await pressButton(app, 'Confirm $40 paid');

    expect(getVisaRow()).toHaveTextContent(/\$100\.00Confirmed/);
  });

  test('keeps a partial payment when the rest is skipped', async () => {
    const app = await openVisaLine({ after: payPart });

    await pressButton(app, 'Skip the rest');
    await enterText(app, 'Reason', 'Car repair');
    await pressButton(app, 'Skip $40');

    expect(getVisaRow()).toHaveTextContent(/“Car repair”\$60\.00Partial/);
  });

  test('is reopened by the toast’s Undo', async () => {
    const app = await openVisaLine();
    await pressButton(app, 'Confirm $100 paid');

    await pressButton(app, 'Undo');

    expect(getVisaRow()).toHaveTextContent(/Assigned/);
  });

  test('funded by two paychecks is paid with one confirmation', async () => {
    const app = await openVisaLine({
      before: (builder) => builder.recordPaycheck({ amount: 30_00, earnerId: 'sam' }),
    });

    await pressButton(app, 'Confirm $100 paid');

    expect(app.getRecords('confirmations')[0].assignmentIds).toHaveLength(2);
  });

  test('that Debt Rescue left short says how much is due in all', async () => {
    const app = await renderPromise({ paycheck: { amount: 70_00 } });

    await pressButton(app, /Assigned/);

    expect(screen.getByText(/^\$100 is due in all\. The \$30/)).toBeOnTheScreen();
  });

  test('dated before the lender balance says that the balance includes it', async () => {
    const app = await openVisaLine();

    await pressButton(app, /^Date paid/);
    await enterText(app, 'date picker', '2027-01-18');
    await pressButton(app, 'Done');

    expect(screen.getByText('The balance already includes it')).toBeOnTheScreen();
  });

  test('that brings the debt to 0 asks for the lender’s figure', async () => {
    const app = await openVisaLine({ debt: { balance: 100_00 } });

    await pressButton(app, 'Confirm $100 paid');

    expect(app.getCurrentRoute()).toMatchObject({ name: 'UpdateBalance', params: { debtId: 'visa' } });
  });
});

describe('the open sheet', () => {
  test('reports the partner’s payment and keeps the typed amount', async () => {
    const app = await openVisaLine();
    await enterText(app, AMOUNT_LABEL, '95');

    await app.savePartnerChanges(buildPartnerPayment(app, 100_00));

    expect(screen.getByText('Sam just confirmed $100')).toBeOnTheScreen();
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('95');
  });

  test('masks every amount while amounts are hidden', async () => {
    await openVisaLine({ preferences: { areAmountsHidden: true } });

    expect(screen.queryAllByText(/\$\d/, { includeHiddenElements: true })).toHaveLength(0);
  });

  test('keeps the typed amount after a failed save', async () => {
    const app = await openVisaLine();
    await enterText(app, AMOUNT_LABEL, '95');
    jest.spyOn(app.services.storage, 'setItem').mockRejectedValueOnce(new Error('Write failed'));

    await pressButton(app, 'Confirm $95 paid');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('95');
  });

  test('asks before discarding a typed skip reason', async () => {
    const app = await openVisaLine();
    await pressButton(app, 'Skip this time');
    await enterText(app, 'Reason', 'Car repair');
    await pressButton(app, 'Cancel');

    await pressButton(app, 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('asks before discarding a typed note', async () => {
    const app = await openVisaLine();
    await enterText(app, 'Note (optional)', 'Joint account');

    await pressButton(app, 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a payment with no paycheck', () => {
  const renderVisaPayment = () =>
    renderPlan((builder) => builder.addDebt({ id: 'visa', balance: 500_00, minimum: 100_00, dueDay: 22 }), {
      route: { name: 'ConfirmAction', params: { targetId: 'visa' } },
    });

  test('serves the next minimum by default', async () => {
    const app = await renderVisaPayment();
    expect(screen.getByRole('radio', { name: 'January minimum' })).toBeChecked();

    await pressButton(app, 'Confirm $100 paid');

    expect(app.getRecords('confirmations')).toMatchObject([{ dueMonth: '2027-01' }]);
  });

  test('serves no minimum as an extra', async () => {
    const app = await renderVisaPayment();

    await enterText(app, AMOUNT_LABEL, '25');
    await chooseOption(app, 'Extra payment');
    await pressButton(app, 'Confirm $25 paid');

    expect(app.getRecords('confirmations')).toMatchObject([{ dueMonth: null }]);
    expect(getVisaBalance(app)).toBe(475_00);
  });

  test('is a deposit when it goes to savings', async () => {
    const app = await renderPlan((builder) => builder.addBucket({ id: 'fund', kind: 'savings' }), {
      route: { name: 'ConfirmAction', params: { targetId: 'fund' } },
    });

    await enterText(app, 'How much did you move?', '40');
    await pressButton(app, 'Confirm $40 moved');

    expect(app.getRecords('confirmations')).toMatchObject([{ targetId: 'fund', amount: 40_00 }]);
  });
});
