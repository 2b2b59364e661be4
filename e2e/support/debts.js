// Steps through the debt editor, in English. Amounts and rates are the text that a user types.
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

/** Adds a debt and stops on the Debts tab. */
export async function addDebt(
  page,
  { name = 'Visa card', balance = '1000', apr = '19.99', minimum = '50', dueDay = 15 } = {},
) {
  await openRoute(page, 'Debts');
  await getButton(page, 'Add debt').click();
  await getTextbox(page, 'Name').fill(name);
  await getTextbox(page, 'Balance').fill(balance);
  await getTextbox(page, 'APR').fill(apr);
  await getTextbox(page, 'Minimum payment').fill(minimum);
  await chooseDueDay(page, dueDay);
  await getButton(page, 'Save debt').click();
  await waitForRoute(page, 'Debts');
}
