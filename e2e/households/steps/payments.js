import { expect } from '@playwright/test';

import { chooseOption, fillField, pressButton } from './controls';

/**
 * From a Payday Promise, confirms every open line but those titled `excludedTitles`. The button must offer
 * `count` lines that total `amount`.
 */
export async function confirmAsPlanned(phone, count, amount, excludedTitles = []) {
  const sheet = phone.page.getByRole('dialog', { name: phone.t('payments.several.title') });
  await pressButton(phone, 'ledger.confirmSeveral');
  for (const name of excludedTitles) await sheet.getByRole('checkbox', { name }).uncheck();
  await pressButton(phone, 'payments.several.confirm', { count, amount });
  await expect(sheet).toBeHidden();
}

/** Submits Confirm Action, whose button must offer `amount`. */
export async function confirmPayment(phone, amount) {
  await pressButton(phone, 'payments.wording.payment.confirm', { amount });
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

/** Submits the skip sheet, whose button must offer `amount`. */
export async function confirmSkip(phone, amount) {
  await chooseOption(phone, 'payments.skip.moneyTight');
  await pressButton(phone, 'payments.skip.confirm', { amount });
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
}

/** Submits `balance` in Update balance. */
export async function confirmLenderBalance(phone, balance) {
  await fillField(phone, 'debts.balance.label', balance);
  await pressButton(phone, 'debts.balance.save');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}
