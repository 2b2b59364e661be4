import { expect } from '@playwright/test';

import { getDebtRow } from './support/debts';
import { dragRow } from './support/dragRow';
import { test } from './support/fixtures';
import { getButton, getRadio } from './support/locators';
import { FIRST_PAYDAY, REPEAT_PAYDAY } from './support/payCycle';
import { enterPaycheckAmount, openPlanner } from './support/paychecks';
import { confirmLine } from './support/payments';
import { goOnline, openRoute, waitForRoute } from './support/phone';

const getRescueRow = (page, name) => getButton(page, new RegExp(`^\\d ${name}`));
const getDragHandle = (page, targetId) => page.getByTestId(`drag-handle-${targetId}`);

/** Resolves to a function that resolves to the number of taps on `page` since this call. */
async function startTapCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

test('acceptance check 3: Debt Rescue opens with a shortfall of 200 on the last item', async ({
  openPlan,
}) => {
  const { page } = await openPlan({
    today: '2027-01-15',
    buildPlan(builder) {
      builder.addBill({ name: 'Childcare', amount: 500_00, dueDay: 25 });
      builder.addBill({ name: 'Rent', amount: 700_00, dueDay: 20 });
    },
  });
  await openPlanner(page);

  await enterPaycheckAmount(page, '1,000');

  await expect(page.getByRole('heading', { name: 'Debt Rescue' })).toBeVisible();
  await expect(page.getByText('$1,200 in Essentials')).toBeVisible();
  await expect(getRescueRow(page, 'Rent')).toContainText('Covered');
  await expect(getRescueRow(page, 'Childcare')).toContainText('$200.00 short');
});

test('saves an order changed by dragging, with its author', async ({ openPlan }) => {
  const { page } = await openPlan(FIRST_PAYDAY);
  await openPlanner(page);
  await enterPaycheckAmount(page, '420');

  await dragRow(page, getDragHandle(page, 'car-loan'), getDragHandle(page, 'visa'));
  await expect(getRescueRow(page, 'Car loan')).toContainText('Covered');
  await getButton(page, 'Save rescue plan').click();
  await waitForRoute(page, 'PaydayPromise');

  await openRoute(page, 'PaycheckHistory');
  await getButton(page, /Reordered by Alex/).click();
  await getButton(page, 'Edit plan').click();
  await expect(getRescueRow(page, 'Car loan')).toHaveAccessibleName(/^1 Car loan.*Covered/);
  await expect(page.getByText('Alex changed the order on Jan 15')).toBeVisible();
});

test('saves a repeat payday within 5 taps of Home', async ({ openPlan }) => {
  const { page } = await openPlan(REPEAT_PAYDAY);
  const getTapCount = await startTapCounter(page);

  for (const name of ['Record Paycheck', 'Set aside', 'Same as last time', 'Put the rest here', 'Save']) {
    await getButton(page, name).click();
  }

  await waitForRoute(page, 'PaydayPromise');
  await expect(page.getByText('of $2,150 planned')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(5);
});

test('counts a payment confirmed on both phones once, at the agreed amount', async ({ openCouple }) => {
  const paycheckId = 'paycheck';
  const { alexPage, samPage } = await openCouple({
    ...FIRST_PAYDAY,
    buildPlan(builder) {
      FIRST_PAYDAY.buildPlan(builder);
      builder.recordPaycheck({ paycheckId, amount: 1000_00 });
    },
  });
  const pages = [alexPage, samPage];
  const getConflictNote = (page) => getButton(page, /Visa card was confirmed twice/);
  for (const page of pages) await openRoute(page, 'PaydayPromise', { paycheckId });

  await samPage.context().setOffline(true);
  await confirmLine(alexPage, 'Visa card');
  await confirmLine(samPage, 'Visa card', { amount: '250' });
  await goOnline(samPage);
  for (const page of pages) await expect(getConflictNote(page)).toBeVisible();

  await getConflictNote(samPage).click();
  await getButton(samPage, 'Same payment').click();
  await getRadio(samPage, /\$250/).click();

  await expect(getConflictNote(alexPage)).toBeHidden();
  for (const page of pages) {
    await openRoute(page, 'Debts');
    await expect(getDebtRow(page, 'Visa card')).toContainText('$8,615.50');
  }
});
