// Steps through the debt and bucket editors, in English. Amounts and rates are the text that a user types.
import { getButton, getRadio, getTextbox } from './locators';
import { openRoute, waitForRoute } from './phone';

/** Returns the row of the debt `name` on the Debts tab. */
export function getDebtRow(page, name) {
  return getButton(page, new RegExp(`^${name}.*APR`));
}

async function chooseDueDay(page, dueDay) {
  await getButton(page, /^Due day/).click();
  await getRadio(page, new RegExp(`^${dueDay}(st|nd|rd|th)$`)).click();
}

/** Adds a debt and stops on the Debts tab. `owner` is a member's name or 'Joint'; the default is the user. */
export async function addDebt(
  page,
  { name = 'Visa card', balance = '1000', apr = '19.99', minimum = '50', dueDay = 15, owner } = {},
) {
  await openRoute(page, 'Debts');
  await getButton(page, 'Add debt').click();
  await getTextbox(page, 'Name').fill(name);
  await getTextbox(page, 'Balance').fill(balance);
  await getTextbox(page, 'APR').fill(apr);
  await getTextbox(page, 'Minimum payment').fill(minimum);
  await chooseDueDay(page, dueDay);
  if (owner) await getRadio(page, owner).click();
  await getButton(page, 'Save debt').click();
  await waitForRoute(page, 'Debts');
}

/**
 * Submits a new bucket without waiting for the outcome. `kind` is 'Bill' (with `amount` and `dueDay`),
 * 'Spending', 'Savings' or 'Goal' (with `target`).
 */
export async function submitBucket(page, { name, kind = 'Spending', amount, dueDay, target }) {
  await openRoute(page, 'Buckets');
  await getButton(page, 'Add bucket').click();
  await getRadio(page, kind).click();
  await getTextbox(page, 'Name').fill(name);
  if (amount) await getTextbox(page, 'Monthly amount').fill(amount);
  if (target) await getTextbox(page, /^Target/).fill(target);
  if (dueDay) await chooseDueDay(page, dueDay);
  await getButton(page, 'Save bucket').click();
}

/** Adds a bucket with the `values` of `submitBucket` and stops on the Buckets tab. */
export async function addBucket(page, values) {
  await submitBucket(page, values);
  await waitForRoute(page, 'Buckets');
}
