import { screen } from '@testing-library/react-native';

import { chooseOption, pickOption, toggleSwitch } from '../../../../test/support/formActions';
import { renderPlan } from '../../../../test/support/renderPlan';
import { enterText, pressButton } from '../../../../test/support/screenActions';

const GROCERIES_ROUTE = { name: 'BucketEditor', params: { bucketId: 'groceries' } };

const renderNewBucket = (kind, options) =>
  renderPlan(() => {}, { route: { name: 'BucketEditor', params: { kind } }, ...options });

// A test plan starts with one custom bucket, 'groceries'.
function fillFreeLimits(builder) {
  for (const name of ['Fuel', 'Pets', 'Gifts', 'Clothes']) builder.addBucket({ name });
  builder.addBucket({ name: 'Weekend away', kind: 'goal', target: 850_00 });
}

const getNewestBucket = (app) => app.getRecords('buckets').at(-1);

describe('a new bucket', () => {
  test('is an Essential bill by default', async () => {
    const app = await renderNewBucket();

    await enterText(app, 'Name', 'Rent');
    await enterText(app, 'Monthly amount', '1,450');
    await pickOption(app, 'Due day', '1st');
    await pressButton(app, 'Save bucket');

    expect(getNewestBucket(app)).toMatchObject({ kind: 'bill', amount: 1450_00, dueDay: 1, essential: true });
  });

  test('needs an amount and a due day as a bill', async () => {
    const app = await renderNewBucket('bill');

    await pressButton(app, 'Save bucket');

    expect(screen.getByText('Enter an amount.')).toBeVisible();
    expect(screen.getByText('Choose a day of the month.')).toBeVisible();
  });

  test('needs a target as a goal', async () => {
    const app = await renderNewBucket('goal');

    await pressButton(app, 'Save bucket');

    expect(screen.getByText('Enter an amount.')).toBeVisible();
  });

  test('ignores what was typed for another kind', async () => {
    const app = await renderNewBucket('bill');
    await enterText(app, 'Name', 'Car repairs');
    await enterText(app, 'Monthly amount', 'not sure');

    await chooseOption(app, 'Savings');
    await pressButton(app, 'Save bucket');

    expect(getNewestBucket(app)).toMatchObject({ kind: 'savings', icon: 'savings', amount: null });
  });

  test('takes the chosen icon', async () => {
    const app = await renderNewBucket('spending');
    await enterText(app, 'Name', 'Dog food');

    await pickOption(app, 'Icon', 'Pets');
    await pressButton(app, 'Save bucket');

    expect(getNewestBucket(app).icon).toBe('pets');
  });
});

describe('a recurring amount', () => {
  test('is saved on Pro', async () => {
    const app = await renderNewBucket('spending', { isPro: true });
    await enterText(app, 'Name', 'Fuel');

    await toggleSwitch(app, 'Recurring');
    await enterText(app, 'Recurring amount', '80');
    await chooseOption(app, 'Every two weeks');
    await pressButton(app, 'Save bucket');

    expect(getNewestBucket(app).recurring).toEqual({
      interval: 'biweekly',
      amount: 80_00,
      startDate: '2027-01-19',
    });
  });

  test('leads to the Paywall on the free tier', async () => {
    const app = await renderNewBucket('spending');

    await toggleSwitch(app, 'Recurring');

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'recurring' } });
  });
});

describe('at the free limits', () => {
  test('a sixth bucket keeps its name through the Paywall and is saved after the purchase', async () => {
    const app = await renderPlan(fillFreeLimits, {
      route: { name: 'BucketEditor', params: { kind: 'spending' } },
    });
    await enterText(app, 'Name', 'Eating out');
    await pressButton(app, 'Save bucket');

    await pressButton(app, 'Start 7-day free trial');
    await pressButton(app, 'Save bucket');

    expect(getNewestBucket(app).name).toBe('Eating out');
  });

  test('a change of kind to a second goal leads to the Paywall', async () => {
    const app = await renderPlan(fillFreeLimits, { route: GROCERIES_ROUTE });

    await chooseOption(app, 'Goal');
    await enterText(app, 'Target', '500');
    await pressButton(app, 'Save changes');

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'goals' } });
  });

  test('an existing bucket can be renamed', async () => {
    const app = await renderPlan(fillFreeLimits, { route: GROCERIES_ROUTE });

    await enterText(app, 'Name', 'Food');
    await pressButton(app, 'Save changes');

    expect(app.getRecords('buckets')[0].name).toBe('Food');
  });
});

test('a bucket that becomes savings says that its spending is not saved', async () => {
  const buildPlan = (builder) => builder.confirmPayment({ targetId: 'groceries' }, { amount: 80_00 });
  const app = await renderPlan(buildPlan, { route: GROCERIES_ROUTE });

  await chooseOption(app, 'Savings');

  expect(screen.getByText(/doesn’t count as saved/)).toBeVisible();
});

test('an over-limit bucket cannot be saved after a lapse', async () => {
  function exceedFreeLimits(builder) {
    fillFreeLimits(builder);
    builder.addBucket({ id: 'sixth' });
  }

  await renderPlan(exceedFreeLimits, {
    hasLapsed: true,
    route: { name: 'BucketEditor', params: { bucketId: 'sixth' } },
  });

  expect(screen.getByRole('button', { name: 'Renew Pro' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
});
