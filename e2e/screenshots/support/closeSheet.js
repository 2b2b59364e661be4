import { getButton } from '../../support/locators';

/** Presses a sheet's `buttonName` and resolves once the sheet is gone. Until then, it can take the focus back. */
export async function closeSheet(page, buttonName) {
  const button = getButton(page, buttonName);
  await button.click();
  await button.waitFor({ state: 'detached' });
}
