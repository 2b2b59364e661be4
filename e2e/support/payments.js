// Steps through Confirm Action, in English.
import { getButton } from './locators';

/** Returns the row, on the current screen, of the line or commitment `title`. */
export function getLineRow(page, title) {
  return getButton(page, new RegExp(`^${title}`));
}

/** Taps the row `title` and confirms it. `amount` is the text to type, if it differs from the plan. */
export async function confirmLine(page, title, { amount, note } = {}) {
  await getLineRow(page, title).click();
  if (amount) await page.getByRole('textbox', { name: 'How much did you pay?' }).fill(amount);
  if (note) await page.getByRole('textbox', { name: 'Note (optional)' }).fill(note);
  await getButton(page, /^Confirm .* paid$/).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
