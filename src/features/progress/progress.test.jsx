import { screen } from '@testing-library/react-native';

import { choosePayoffPlan } from '../../../test/support/choosePayoffPlan';
import { renderPlan } from '../../../test/support/renderPlan';
import { pressButton } from '../../../test/support/screenActions';

const renderProRoute = (name, buildPlan) => renderPlan(buildPlan, { isPro: true, route: { name } });

function addPaidDownDebt(builder) {
  builder.addDebt({ id: 'visa', balance: 1000_00 });
  choosePayoffPlan(builder);
  builder.confirmPayment({ targetId: 'visa' }, { amount: 200_00 });
}

function addOutdatedPlan(builder) {
  addPaidDownDebt(builder);
  builder.addDebt({ name: 'Store card' });
}

test.each(['DebtProgress', 'Insights'])('%s offers the Paywall on Free', async (name) => {
  await renderPlan(addPaidDownDebt, { route: { name } });

  expect(screen.getByRole('button', { name: 'See Zeroward Pro' })).toBeOnTheScreen();
});

describe('Shared progress', () => {
  test('offers a first debt when there is none', async () => {
    await renderProRoute('DebtProgress', () => {});

    expect(screen.getByRole('button', { name: 'Add debt' })).toBeOnTheScreen();
  });

  test('describes the chart to screen readers', async () => {
    await renderProRoute('DebtProgress', addPaidDownDebt);

    expect(screen.getByLabelText(/from \$1,000 in January 2027 to \$800 today/)).toBeOnTheScreen();
  });

  test('shows how much of each debt is paid off', async () => {
    await renderProRoute('DebtProgress', addPaidDownDebt);

    expect(screen.getByRole('button', { name: /Visa card/ })).toHaveTextContent(/\$200\.00of \$1,00020%/);
  });

  test('restarts a plan that was made for other debts', async () => {
    const app = await renderProRoute('DebtProgress', addOutdatedPlan);

    await pressButton(app, 'Restart from today');

    expect(screen.getByText('Right on plan')).toBeOnTheScreen();
  });
});

describe('Insights', () => {
  test('leads with the month’s interest', async () => {
    await renderProRoute('Insights', (builder) =>
      builder.addDebt({ balance: 1000_00, aprMilliPercent: 24_000 }),
    );

    expect(screen.getByText('$20.00')).toBeOnTheScreen();
    expect(screen.getByText('All of it comes from Visa card.')).toBeOnTheScreen();
  });

  test('turns an ending promotion into a next move without an amount', async () => {
    const promotion = { aprMilliPercent: 0, endMonth: '2027-04' };
    const app = await renderProRoute('Insights', (builder) =>
      builder.addDebt({ balance: 1000_00, aprMilliPercent: 24_000, promotion }),
    );

    await pressButton(app, 'Add next move');

    expect(screen.getByDisplayValue('Pay off Visa card by the end of April')).toBeOnTheScreen();
  });
});

describe('after a lapse', () => {
  const renderLapsedRoute = (name, buildPlan) => renderPlan(buildPlan, { hasLapsed: true, route: { name } });

  test('Shared progress stays readable', async () => {
    await renderLapsedRoute('DebtProgress', addPaidDownDebt);

    expect(screen.getByText('Paid off together')).toBeOnTheScreen();
  });

  test('restarting the plan leads to the Paywall', async () => {
    const app = await renderLapsedRoute('DebtProgress', addOutdatedPlan);

    await pressButton(app, 'Restart from today');

    expect(app.getCurrentRoute().name).toBe('Paywall');
  });
});
