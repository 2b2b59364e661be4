import { expect } from '@playwright/test';

import { chooseOption, expectNoOpenSheet, fillField, pressButton } from './controls';

/**
 * From a Payday Promise, confirms every open line but those titled `excludedTitles`. The button must offer
 * `lineCount` lines that total `amount`.
 */
export async function confirmAsPlanned(phone, lineCount, amount, excludedTitles = []) {
  const sheet = phone.page.getByRole('dialog', { name: phone.t('payments.several.title') });
  await pressButton(phone, 'ledger.confirmSeveral');
  for (const name of excludedTitles) await sheet.getByRole('checkbox', { name }).uncheck();
  await pressButton(phone, 'payments.several.confirm', { count: lineCount, amount });
  await expect(sheet).toBeHidden();
}

/** Submits Confirm Action, whose button must offer `amount`. */
export async function confirmPayment(phone, amount) {
  await pressButton(phone, 'payments.wording.payment.confirm', { amount });
  await expectNoOpenSheet(phone);
}

/** Submits the skip sheet, whose button must offer `amount`. */
export async function confirmSkip(phone, amount) {
  await chooseOption(phone, 'payments.skip.moneyTight');
  await pressButton(phone, 'payments.skip.confirm', { amount });
  await expectNoOpenSheet(phone);
}

/** Submits `balance` in Update balance. */
export async function confirmLenderBalance(phone, balance) {
  await fillField(phone, 'debts.balance.label', balance);
  await pressButton(phone, 'debts.balance.save');
  await expectNoOpenSheet(phone);
}
