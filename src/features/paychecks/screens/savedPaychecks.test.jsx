import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { renderPlan } from '../../../../test/support/renderPlan';
import { fillAmount, renderPlanner } from '../../../../test/support/renderPlanner';
import { pressButton } from '../../../../test/support/screenActions';
import { buildArchiveBucketChanges } from '../../../domain/buckets/bucketChanges';
import { buildDeletePaycheckChanges } from '../../../domain/planner/planChanges';
import { buildFieldChanges } from '../../../domain/recordChanges';
import { ServiceError } from '../../../services/ServiceError';

const paycheckId = 'paycheck';
const addPaycheck = (builder) => builder.recordPaycheck({ paycheckId, amount: 1000_00 });

function failSaves(app) {
  const saveChanges = () => Promise.reject(new ServiceError('storageFull'));
  return app.runAction(() => app.planStore.setState({ saveChanges }));
}

describe('a draft', () => {
  test('is not created by closing an untouched planner', async () => {
    const app = await renderPlanner();

    await pressButton(app, 'Close');

    expect(app.getRecords('paychecks')).toEqual([]);
  });

  test('is resumed after closing', async () => {
    const app = await renderPlanner();
    fillAmount('Groceries', '400');

    await pressButton(app, 'Close');
    await app.navigate('PaycheckPlanner');

    expect(screen.getByRole('heading', { name: 'Finish this draft' })).toBeVisible();
    expect(screen.getByLabelText('Groceries')).toHaveDisplayValue('400');
  });

  test('survives the app being ended in the background', async () => {
    const app = await renderPlanner();
    fillAmount('Paycheck amount', '1,250.50');

    await app.setAppState('background');
    await app.restart();
    await app.navigate('PaycheckPlanner');

    expect(screen.getByLabelText('Paycheck amount')).toHaveDisplayValue('1250.50');
  });

  test('that cannot be stored keeps the planner open', async () => {
    const app = await renderPlanner();
    fillAmount('Groceries', '400');
    await failSaves(app);

    await pressButton(app, 'Close');

    expect(screen.getByText(/draft couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Groceries')).toHaveDisplayValue('400');
  });
});

describe('a saved paycheck', () => {
  async function renderCorrection(buildPlan = addPaycheck) {
    const app = await renderPlan(buildPlan, {
      route: { name: 'PaydayPromise', params: { paycheckId } },
    });
    await app.navigate('PaycheckPlanner', { paycheckId });
    return app;
  }

  test('is corrected in place', async () => {
    const app = await renderCorrection();

    fillAmount('Paycheck amount', '100');
    await pressButton(app, 'Take it from here');
    await pressButton(app, 'Save');

    expect(app.getRecords('paychecks')).toMatchObject([{ id: paycheckId, amount: 100_00 }]);
    expect(app.getCurrentRoute().name).toBe('PaydayPromise');
  });

  test('shows what was confirmed for a bucket that is no longer a bill', async () => {
    await renderCorrection((builder) => {
      builder.addBill({ id: 'rent', amount: 900_00 });
      addPaycheck(builder);
      builder.confirmPayment({ targetId: 'rent', dueMonth: '2027-01' });
      builder.applyChanges(
        buildFieldChanges('buckets', 'rent', { kind: 'spending', essential: false, dueDay: null }),
      );
    });

    expect(screen.getByRole('button', { name: /^Rent/ })).toHaveTextContent(/\$900 confirmed/);
  });

  test('explains a failed save', async () => {
    const app = await renderCorrection();
    await failSaves(app);

    await pressButton(app, 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
  });

  test('asks before a correction is discarded', async () => {
    const app = await renderCorrection();
    fillAmount('Paycheck amount', '100');

    await pressButton(app, 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes with its Payday Promise when deleted', async () => {
    const app = await renderCorrection();

    await pressButton(app, 'Delete paycheck');
    await pressButton(app, 'Delete');

    expect(app.getRecords('paychecks')).toMatchObject([{ deleted: true }]);
    expect(app.getCurrentRoute().name).toBe('Home');
  });

  test('stays open on iOS until the delete sheet has been dismissed', async () => {
    const app = await renderCorrection();
    await pressButton(app, 'Delete paycheck');
    const modal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
    fireEvent(modal, 'show');

    await pressButton(app, 'Delete');

    expect(app.getCurrentRoute().name).toBe(Platform.OS === 'ios' ? 'PaycheckPlanner' : 'Home');
  });

  test('explains a failed delete', async () => {
    const app = await renderCorrection();
    await failSaves(app);

    await pressButton(app, 'Delete paycheck');
    await pressButton(app, 'Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
  });

  test('says when the partner deletes it during a correction', async () => {
    const app = await renderCorrection();

    await app.savePartnerChanges(buildDeletePaycheckChanges(paycheckId));

    expect(screen.getByRole('alert')).toHaveTextContent(/Sam just deleted this paycheck/);
  });
});

describe('the history', () => {
  const route = { name: 'PaycheckHistory' };
  const getRow = () => screen.getByRole('button', { name: /Tue, Jan 19/ });

  test('lists an offline draft as not synced', async () => {
    const app = await renderPlan(() => {}, { route });
    await app.goOffline();

    await pressButton(app, 'Record Paycheck');
    fillAmount('Paycheck amount', '800');
    await pressButton(app, 'Close');

    expect(getRow()).toHaveTextContent(/\$800\.00DraftNot synced/);
  });

  test('shows what a deleted bucket left to assign', async () => {
    const app = await renderPlan(addPaycheck, { route });

    await app.savePartnerChanges(buildArchiveBucketChanges('groceries'));

    expect(getRow()).toHaveTextContent(/\$1,000 left to assign/);
  });

  test('flags two paychecks with the same earner and date', async () => {
    const addTwoPaychecks = (builder) =>
      [500_00, 600_00].forEach((amount) => builder.recordPaycheck({ amount }));

    await renderPlan(addTwoPaychecks, { route });

    expect(screen.getAllByText('Possible duplicate')).toHaveLength(2);
  });
});

test('the planner warns before a duplicate is saved', async () => {
  await renderPlanner(addPaycheck);

  expect(screen.getByText(/Alex already has a paycheck on Jan 19/)).toBeVisible();
});
