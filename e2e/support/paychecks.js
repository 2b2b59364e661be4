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

/** From any tab, plans a paycheck of the text `amount` with the rest in Groceries, and ends on its Promise. */
export async function recordPaycheck(page, { amount }) {
  await openPlanner(page);
  await enterPaycheckAmount(page, amount);
  await getLineInput(page, 'Groceries').focus();
  await page.getByRole('button', { name: 'Put the rest here' }).click();
  await getButton(page, 'Save').click();
  await waitForRoute(page, 'PaydayPromise');
}
