import { fireEvent, screen } from '@testing-library/react-native';

import { choosePayoffPlan } from '../../../test/support/choosePayoffPlan';
import { renderPlan } from '../../../test/support/renderPlan';
import { pressButton } from '../../../test/support/screenActions';
import { buildSkipChecklistChanges } from '../../domain/home/checklist';
import { buildSaveDraftChanges } from '../../domain/planner/planChanges';

const getButton = (name) => screen.getByRole('button', { name });
const queryButton = (name) => screen.queryByRole('button', { name });

/** The app's date is 2027-01-19. The paycheck leaves 310 open for the loan and 690 for groceries. */
function addPlannedPaycheck(builder) {
  builder.addDebt({ id: 'car', name: 'Car loan', balance: 3100_00, minimum: 310_00, dueDay: 22 });
  builder.recordPaycheck({ amount: 1000_00 });
}

function renderWithSamPayday(anchorDate, options) {
  const paySchedule = { frequency: 'biweekly', anchorDate, expectedAmount: 1900_00 };
  const partnerChanges = [{ collection: 'profiles', recordId: 'sam', fields: { paySchedule } }];
  return renderPlan(addPlannedPaycheck, { partnerChanges, ...options });
}

describe('first run', () => {
  const renderEmptySoloPlan = () => renderPlan(() => {}, { hasPartner: false });

  test('offers Record Paycheck once a debt is added', async () => {
    await renderPlan((builder) => builder.addDebt());

    expect(screen.getByText('2 of 3 done')).toBeOnTheScreen();
    expect(getButton('Record Paycheck')).toBeOnTheScreen();
  });

  test('opens the planner for someone with no partner and no debts', async () => {
    const app = await renderEmptySoloPlan();

    await pressButton(app, /Plan your first paycheck/);

    expect(app.getCurrentRoute().name).toBe('PaycheckPlanner');
  });

  test('shows the normal Home after skipping', async () => {
    const app = await renderEmptySoloPlan();

    await pressButton(app, 'Skip these steps');

    expect(screen.getByRole('heading', { name: 'Hello, Alex' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No debts in your plan' })).toBeOnTheScreen();
  });
});

describe('overview', () => {
  test('shows whose payday is next', async () => {
    await renderWithSamPayday('2027-01-25');

    expect(getButton(/Next payday/)).toHaveTextContent(/Mon, Jan 25Sam · in 6 days/);
  });

  test('shows the debt that is due within 7 days', async () => {
    await renderPlan(addPlannedPaycheck);

    expect(getButton(/Due in 3 days/)).toHaveTextContent(/Car loan\$310 · Fri, Jan 22/);
  });

  test('opens the planner for the earner from the payday prompt', async () => {
    const app = await renderWithSamPayday('2027-01-19');

    await pressButton(app, /It’s payday/);

    expect(app.getCurrentRoute().params).toEqual({ earnerId: 'sam', date: '2027-01-19' });
  });

  test('resumes a draft', async () => {
    const app = await renderPlan((builder) => {
      const plan = builder.openPlanner({ paycheckId: 'draft' });
      builder.applyChanges(buildSaveDraftChanges(plan, { paycheckAmount: 900_00, amounts: {} }));
    });

    await pressButton(app, /Finish your draft plan/);

    expect(app.getCurrentRoute().params).toEqual({ paycheckId: 'draft' });
  });

  test('links to a payment that was confirmed twice', async () => {
    const app = await renderPlan((builder) => {
      addPlannedPaycheck(builder);
      const buildPayment = () => builder.buildPayment({ targetId: 'car', dueMonth: '2027-01' });
      builder.applyChanges([...buildPayment(), ...buildPayment()]);
    });

    await pressButton(app, /Car loan was confirmed twice/);

    expect(app.getCurrentRoute().name).toBe('PaymentDetail');
  });

  test('lists a past-due minimum that no paycheck planned', async () => {
    await renderPlan((builder) => builder.addDebt({ dueDay: 15 }), { startDate: '2027-01-10' });

    expect(getButton(/Was due Jan 15/)).toHaveTextContent(/Visa card/);
  });

  test('does not say "All caught up" below a past-due minimum', async () => {
    function addUnplannedDebt(builder) {
      builder.applyChanges(buildSkipChecklistChanges('alex'));
      builder.addDebt({ dueDay: 15 });
    }

    await renderPlan(addUnplannedDebt, { startDate: '2027-01-10' });

    expect(screen.getByRole('heading', { name: 'Past due' })).toBeOnTheScreen();
    expect(screen.queryByText('All caught up')).toBeNull();
  });

  test('completes a next move', async () => {
    const fields = { text: 'Call Visa', assigneeId: 'sam', dueDate: '2027-01-22', completion: null };
    const app = await renderPlan(addPlannedPaycheck, {
      partnerChanges: [{ collection: 'nextMoves', recordId: 'call', fields }],
    });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Call Visa' }));
    await app.waitForIdle();

    expect(screen.getByRole('checkbox', { name: 'Call Visa' })).toBeChecked();
  });

  test('masks every amount when amounts are hidden', async () => {
    const app = await renderWithSamPayday('2027-01-19', { isPro: true });

    await pressButton(app, 'Hide amounts');

    expect(screen.queryAllByText(/\$\d/)).toHaveLength(0);
    expect(screen.queryAllByLabelText(/\$\d/)).toHaveLength(0);
  });

  test('opens the grouped commitments from their total', async () => {
    const app = await renderPlan(addPlannedPaycheck);

    await pressButton(app, /See all open commitments/);

    expect(screen.getByRole('heading', { name: 'Coming due' })).toBeOnTheScreen();
    expect(getButton(/Groceries/)).toHaveTextContent(/\$690\.00/);
  });
});

test('marks each due date on Upcoming with its funding', async () => {
  await renderWithSamPayday('2027-01-25', { route: { name: 'Upcoming' } });

  expect(getButton(/Due Jan 22/)).toHaveTextContent(/Funded/);
  expect(getButton(/Mon, Jan 25/)).toHaveTextContent(/Payday for Sam/);
});

describe('Pro cards', () => {
  const renderEditor = () => renderPlan(addPlannedPaycheck, { isPro: true, route: { name: 'HomeCards' } });

  test('are one link to the Paywall on Free', async () => {
    const app = await renderPlan(addPlannedPaycheck);
    expect(queryButton(/Debt-free countdown/)).toBeNull();

    await pressButton(app, /Count down to zero/);

    expect(app.getCurrentRoute().name).toBe('Paywall');
  });

  test('become links to their screens after a lapse', async () => {
    const app = await renderPlan(addPlannedPaycheck, { hasLapsed: true });

    await pressButton(app, /^Shared progress/);

    expect(app.getCurrentRoute().name).toBe('DebtProgress');
  });

  test('count down to the debt-free month of the chosen plan', async () => {
    function buildPlan(builder) {
      addPlannedPaycheck(builder);
      choosePayoffPlan(builder);
    }

    await renderPlan(buildPlan, { isPro: true });

    expect(getButton(/Debt-free countdown/)).toHaveTextContent(/November 2027.*10months/);
  });

  test('can be hidden', async () => {
    const app = await renderEditor();

    fireEvent.press(screen.getByRole('switch', { name: 'Insights' }));
    await pressButton(app, 'Done');

    expect(getButton(/^Shared progress/)).toBeOnTheScreen();
    expect(queryButton(/^Insights/)).toBeNull();
  });

  test('can be moved with an accessibility action', async () => {
    const app = await renderEditor();

    fireEvent(getButton('Reorder Shared progress'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await pressButton(app, 'Done');

    const [firstCard] = screen.getAllByRole('button', { name: /^(Shared progress|Debt-free countdown)/ });
    expect(firstCard).toHaveTextContent(/^Shared progress/);
  });
});
