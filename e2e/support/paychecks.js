import { getButton, getTextbox } from './locators';
import { waitForRoute } from './phone';

/** Opens the planner from any tab. */
export async function openPlanner(page) {
  await page.getByRole('button', { name: 'Add to your plan' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Paycheck/ })
    .click();
}

/** Types the paycheck's amount and leaves the field, which opens Debt Rescue if the amount is short. */
export async function enterPaycheckAmount(page, amountText) {
  const input = page.getByRole('textbox', { name: 'Paycheck amount' });
  await input.fill(amountText);
  await input.blur();
}

/** `title` is a bucket's name, or "Extra to" and a debt's name. */
export function getLineInput(page, title) {
  return getTextbox(page, title);
}

/**
 * Plans a paycheck that covers the Essentials, from any tab, and ends on its Payday Promise. Amounts are
 * text. `lineAmounts` maps bucket names to amounts, and the bucket `restName` gets what is left.
 */
export async function recordPaycheck(page, { amount, lineAmounts = {}, restName = 'Groceries' }) {
  await openPlanner(page);
  await enterPaycheckAmount(page, amount);
  for (const [name, lineAmount] of Object.entries(lineAmounts)) {
    await getLineInput(page, name).fill(lineAmount);
  }
  await getLineInput(page, restName).focus();
  await page.getByRole('button', { name: 'Put the rest here' }).click();
  await getButton(page, 'Save').click();
  await waitForRoute(page, 'PaydayPromise');
}
