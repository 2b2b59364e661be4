import { screen } from '@testing-library/react-native';

import { renderPlan } from '../../../test/support/renderPlan';
import { enterText, pressButton } from '../../../test/support/screenActions';
import { buildArchiveBucketChanges } from '../../domain/buckets/bucketChanges';

const TAB_ROUTE = { name: 'Buckets' };
const TRIP_ROUTE = { name: 'BucketDetail', params: { bucketId: 'trip' } };

function addTrip(builder) {
  builder.addBucket({ id: 'trip', name: 'Weekend away', kind: 'goal', target: 850_00 });
  builder.confirmPayment({ targetId: 'trip' }, { amount: 340_00 });
}

function addTwoGoals(builder) {
  addTrip(builder);
  builder.addBucket({ id: 'sofa', name: 'New sofa', kind: 'goal', target: 900_00 });
}

const getRow = (name) => screen.getByRole('button', { name: new RegExp(`^${name}`) });

describe('the Buckets tab', () => {
  test('shows what the latest paycheck assigned', async () => {
    await renderPlan((builder) => builder.recordPaycheck({ amount: 520_00 }), { route: TAB_ROUTE });

    expect(screen.getByText('planned from the Jan 19 paycheck')).toBeVisible();
    expect(getRow('Groceries')).toHaveTextContent(/\$520\.00Assigned/);
  });

  test('shows a goal’s progress', async () => {
    await renderPlan(addTrip, { route: TAB_ROUTE });

    expect(getRow('Weekend away')).toHaveTextContent(/\$340 of \$850 saved · 40%/);
  });

  test('says when a bill was due', async () => {
    await renderPlan((builder) => builder.addBill({ dueDay: 18 }), {
      route: TAB_ROUTE,
      startDate: '2027-01-10',
    });

    expect(getRow('Rent')).toHaveTextContent(/was due Jan 18/);
  });

  test('says when a confirmed bill was paid, instead of its next due date', async () => {
    function payRent(builder) {
      builder.addBill({ id: 'rent', dueDay: 20 });
      builder.recordPaycheck({ amount: 1000_00 });
      builder.confirmPayment({ targetId: 'rent', dueMonth: '2027-01' });
    }

    await renderPlan(payRent, { route: TAB_ROUTE });

    expect(getRow('Rent')).toHaveTextContent(/Paid Jan 19/);
  });

  test('counts the free buckets in use', async () => {
    await renderPlan((builder) => builder.addBill(), { route: TAB_ROUTE });

    expect(screen.getByText('2 of 5 free buckets')).toBeVisible();
  });

  test('names the goal limit when only a goal is read-only', async () => {
    await renderPlan(addTwoGoals, { route: TAB_ROUTE, hasLapsed: true });

    expect(screen.getByText('1 goal is over the free limit, so it’s read-only.')).toBeVisible();
  });

  test('has an empty state once every bucket is deleted', async () => {
    await renderPlan((builder) => builder.applyChanges(buildArchiveBucketChanges('groceries')), {
      route: TAB_ROUTE,
    });

    expect(screen.getByRole('heading', { name: 'Give your money a job' })).toBeVisible();
  });
});

test('a spending bucket records spending instead of a deposit', async () => {
  const route = { name: 'BucketDetail', params: { bucketId: 'fuel' } };
  const app = await renderPlan(
    (builder) => builder.addBucket({ id: 'fuel', name: 'Fuel', kind: 'spending' }),
    { route },
  );

  await pressButton(app, 'Record spending');

  expect(screen.getByLabelText('How much went to this?')).toBeOnTheScreen();
});

describe('after a lapse', () => {
  test('only the goals after the oldest are read-only', async () => {
    await renderPlan(addTwoGoals, { route: TAB_ROUTE, hasLapsed: true });

    expect(getRow('New sofa')).toHaveTextContent(/Read-only/);
    expect(getRow('Weekend away')).not.toHaveTextContent(/Read-only/);
  });

  test('a read-only goal cannot be edited', async () => {
    const app = await renderPlan(addTwoGoals, { route: TAB_ROUTE, hasLapsed: true });

    await pressButton(app, /^New sofa/);

    expect(app.getCurrentRoute().name).toBe('BucketDetail');
    expect(screen.queryByRole('button', { name: 'Edit bucket' })).toBeNull();
  });

  test('a read-only goal can be archived', async () => {
    const app = await renderPlan(addTwoGoals, { route: TAB_ROUTE, hasLapsed: true });
    await pressButton(app, /^New sofa/);

    await pressButton(app, 'Archive bucket');
    await pressButton(app, 'Archive');

    expect(getRow('Archived buckets')).toHaveTextContent(/1$/);
  });
});

describe('restoring a second goal', () => {
  async function restoreSecondGoal(options) {
    const app = await renderPlan(addTwoGoals, { route: { name: 'ArchivedBuckets' }, ...options });
    await app.saveChanges(buildArchiveBucketChanges('sofa'));
    await pressButton(app, 'Restore New sofa');
    return app;
  }

  test('leads to the Paywall on the free tier', async () => {
    const app = await restoreSecondGoal();

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'goals' } });
  });

  test('works on Pro', async () => {
    await restoreSecondGoal({ isPro: true });

    expect(screen.getByRole('heading', { name: 'Nothing in the archive' })).toBeVisible();
  });
});

describe('Bucket detail', () => {
  test('opens a bill’s next obligation', async () => {
    const route = { name: 'BucketDetail', params: { bucketId: 'rent' } };
    const app = await renderPlan((builder) => builder.addBill({ id: 'rent', dueDay: 1 }), { route });

    await pressButton(app, /^February’s bill/);

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Obligation', params: { dueMonth: '2027-02' } });
  });

  test('keeps older entries for the full history', async () => {
    function addSixPayments(builder) {
      addTrip(builder);
      for (const amount of Array(5).fill(10_00)) builder.confirmPayment({ targetId: 'trip' }, { amount });
    }
    const app = await renderPlan(addSixPayments, { route: TRIP_ROUTE });
    expect(screen.queryByText('$340.00')).toBeNull();

    await pressButton(app, 'See all');

    expect(screen.getByText('$340.00')).toBeVisible();
  });
});

describe('a withdrawal', () => {
  async function withdrawFromTrip(amountText) {
    const app = await renderPlan(addTrip, { route: TRIP_ROUTE });
    await pressButton(app, 'Withdraw');
    await enterText(app, 'Amount taken out', amountText);
    await pressButton(app, 'Record withdrawal');
  }

  test('lowers the progress', async () => {
    await withdrawFromTrip('170');

    expect(screen.getByRole('progressbar', { name: 'Progress toward the target' })).toHaveAccessibilityValue({
      now: 20,
    });
  });

  test('is refused above the saved amount', async () => {
    await withdrawFromTrip('341');

    expect(screen.getByText('Enter an amount up to the $340 saved.')).toBeVisible();
  });
});
