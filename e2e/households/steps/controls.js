// A `phone` is `{ page, t }`. A `key` is a translation key, so that the steps work in every language.
import { expect } from '@playwright/test';

import { getButton, getRadio, getTextbox } from '../../support/locators';
import { setClock } from '../../support/phone';

/** Sets the clock of each of `phones` to the evening of `date`. */
export async function setDate(phones, date) {
  for (const { page } of phones) await setClock(page, `${date}T18:00`);
}

/** Returns the row whose title is `title` and whose text contains each of `details`. */
export function getRow({ page }, title, ...details) {
  const rows = page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
  return details.reduce((matchingRows, detail) => matchingRows.filter({ hasText: detail }), rows);
}

function getText({ page }, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function expectRow(phone, title, ...details) {
  await expect(getRow(phone, title, ...details)).toBeVisible();
}

export async function expectText(phone, text) {
  await expect(getText(phone, text)).toBeVisible();
}

export async function expectMessage(phone, key, values) {
  await expectText(phone, phone.t(key, values));
}

/** Checks the amount that is shown with the label `key`. */
export async function expectLabelledAmount(phone, key, amount) {
  await expect(getText(phone, phone.t(key)).locator('..')).toContainText(amount);
}

export async function expectNoOpenSheet({ page }) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function pressButton({ page, t }, key, values) {
  await getButton(page, t(key, values)).click();
}

/** Presses the row whose title is the translation of `key`. */
export async function pressRow(phone, key, values) {
  await getRow(phone, phone.t(key, values)).click();
}

export async function goBack(phone) {
  await pressButton(phone, 'common.actions.back');
}

/** `tabName` is 'home', 'debts', 'buckets' or 'together'. */
export async function openTab({ page, t }, tabName) {
  await page.getByRole('tab', { name: t(`navigation.tabs.${tabName}`) }).click();
}

export async function fillField({ page, t }, key, text) {
  await getTextbox(page, t(key)).fill(text);
}

export async function chooseOption({ page, t }, key) {
  await getRadio(page, t(key)).click();
}

async function openPicker({ page, t }, key) {
  await getButton(page, new RegExp(`^${t(key)},`)).click();
}

export async function chooseDayOfMonth(phone, key, day) {
  const { page, t } = phone;
  const option = getRadio(page, t('forms.format.dueDay', { count: day, ordinal: true }));
  await openPicker(phone, key);
  await option.click();
  await expect(option).toBeHidden();
}

export async function chooseDate(phone, key, date) {
  await openPicker(phone, key);
  await fillField(phone, key, date);
  await pressButton(phone, 'common.actions.done');
  await expectNoOpenSheet(phone);
}
