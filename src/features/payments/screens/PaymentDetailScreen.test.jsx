import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../../../functions/shared/durations';
import { chooseOption } from '../../../../test/support/formActions';
import { renderApp } from '../../../../test/support/renderApp';
import { renderPlan } from '../../../../test/support/renderPlan';
import {
  buildPartnerPayment,
  getVisaBalance,
  renderPromise,
  VISA_MINIMUM,
} from '../../../../test/support/renderPromise';
import { enterText, pressButton } from '../../../../test/support/screenActions';
import { buildWithdrawalChanges } from '../../../domain/payments/paymentChanges';
import { buildEditPaymentChanges } from '../../../domain/payments/revisionChanges';
import { selectBucket } from '../../../store/selectors/buckets';
import { selectPaymentDetail } from '../../../store/selectors/payments';

function getPayment(app) {
  const { id } = app.getRecords('confirmations').find(({ kind }) => kind === 'payment');
  return selectPaymentDetail(app.planStore.getState(), id);
}

const buildEdit = (app, values) => buildEditPaymentChanges(getPayment(app), values, app.services.crypto);

/** Opens Sam's payment of 100 on Alex's device. */
async function openPartnerPayment() {
  const app = await renderPromise();
  await app.savePartnerChanges(buildPartnerPayment(app, 100_00));
  await pressButton(app, /^Visa card/);
  return app;
}

async function saveAmount(app, amountText, label = 'How much did you pay?') {
  await enterText(app, label, amountText);
  await pressButton(app, 'Save changes');
}

test('edits the partner’s payment', async () => {
  const app = await openPartnerPayment();

  await pressButton(app, 'Edit');
  await saveAmount(app, '110');

  expect(getVisaBalance(app)).toBe(390_00);
  expect(screen.getByText('Alex edited it')).toBeOnTheScreen();
});

test('keeps a field that the partner edits while the editor is open', async () => {
  const app = await openPartnerPayment();
  await pressButton(app, 'Edit');

  await app.savePartnerChanges(buildEdit(app, { note: 'Autopay' }));
  await saveAmount(app, '110');

  expect(getPayment(app)).toMatchObject({ amount: 110_00, note: 'Autopay' });
});

test('undoes the partner’s payment', async () => {
  const app = await openPartnerPayment();

  await pressButton(app, 'Undo this entry');
  await pressButton(app, 'Undo it');

  expect(getVisaBalance(app)).toBe(500_00);
});

test('offers neither edit nor undo after 30 days', async () => {
  const app = await openPartnerPayment();

  await app.advanceClock(31 * DAY_MS);

  expect(screen.getByText(/more than 30 days ago/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Undo/ })).toBeNull();
});

test('edits the reason of a skip', async () => {
  const app = await renderPromise({
    after: (builder) => builder.skipCommitment(VISA_MINIMUM, 'Next payday'),
  });
  await pressButton(app, /^Visa card/);

  await pressButton(app, 'Edit');
  await enterText(app, 'Reason', 'Car repair');
  await pressButton(app, 'Save changes');

  expect(screen.getByText('Car repair')).toBeOnTheScreen();
});

test('refuses to raise a withdrawal above what was saved', async () => {
  const app = await renderPlan((builder) => {
    builder.addBucket({ id: 'fund', kind: 'savings' });
    builder.confirmPayment({ targetId: 'fund' }, { amount: 200_00 });
    const values = { amount: 50_00, date: '2027-01-19' };
    builder.applyChanges(
      buildWithdrawalChanges(selectBucket(builder.state, 'fund'), values, builder.changeOptions),
    );
  });
  await app.navigate('PaymentDetail', { paymentId: app.getRecords('confirmations')[1].id });

  await pressButton(app, 'Edit');
  await saveAmount(app, '201', 'How much did you take out?');

  expect(screen.getByText('Enter an amount up to $200.')).toBeOnTheScreen();
});

test.each([
  ['PaymentDetail', { paymentId: 'unknown' }],
  ['ConfirmAction', { assignmentId: 'unknown' }],
])('%s explains an unknown record', async (name, params) => {
  await renderApp({ route: { name, params } });

  expect(screen.getByRole('heading', { name: 'We can’t find that here' })).toBeOnTheScreen();
});

describe('a conflict', () => {
  /** Alex confirms 100, and Sam confirms `partnerAmount` without having seen it. */
  async function openPaymentConflict(partnerAmount) {
    const app = await renderPromise();
    const partnerChanges = buildPartnerPayment(app, partnerAmount);
    await pressButton(app, /^Visa card/);
    await pressButton(app, 'Confirm $100 paid');
    await app.savePartnerChanges(partnerChanges);
    await pressButton(app, /Visa card was confirmed twice/);
    return app;
  }

  test.each([
    ['Same payment', 400_00],
    ['We both paid', 300_00],
  ])('resolved with "%s" leaves a balance of %d', async (resolution, expectedBalance) => {
    const app = await openPaymentConflict(100_00);

    await pressButton(app, resolution);

    expect(getVisaBalance(app)).toBe(expectedBalance);
    expect(screen.queryByText('This was confirmed on two phones')).toBeNull();
  });

  test('over different amounts asks which is right', async () => {
    const app = await openPaymentConflict(105_00);

    await pressButton(app, 'Same payment');
    await chooseOption(app, '$105');

    expect(getVisaBalance(app)).toBe(395_00);
  });

  test('masks the amounts to choose from while amounts are hidden', async () => {
    const app = await openPaymentConflict(105_00);
    await pressButton(app, 'Hide amounts');

    await pressButton(app, 'Same payment');

    expect(screen.queryAllByText(/\$105/)).toHaveLength(0);
  });

  test('between two edits keeps the chosen one', async () => {
    const app = await openPartnerPayment();
    const partnerChanges = buildEdit(app, { amount: 120_00 });
    await app.saveChanges(buildEdit(app, { amount: 110_00 }));
    await app.savePartnerChanges(partnerChanges);

    await pressButton(app, 'Keep Sam’s change');

    expect(getVisaBalance(app)).toBe(380_00);
  });
});
