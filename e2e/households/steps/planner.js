// Steps in the Paycheck Planner and Debt Rescue. Amounts are text, as typed or as shown.
import { expect } from '@playwright/test';

import { getTextbox } from '../../support/locators';
import {
  expectLabelledAmount,
  expectMessage,
  expectNoOpenSheet,
  expectRow,
  fillField,
  getRow,
  pressButton,
  pressRow,
} from './controls';

/** Opens the planner from the prompt that Home shows on the payday of `earnerName`. */
export async function openPayday(phone, earnerName) {
  await pressRow(phone, 'home.prompts.paydayToday', { name: earnerName });
}

/** From Home, opens the planner on an unscheduled paycheck and enters its `amount`. */
export async function startPaycheck(phone, amount) {
  await pressButton(phone, 'home.recordPaycheck');
  await fillField(phone, 'paychecks.planner.amount', amount);
}

export async function expectLeftToAssign({ page, t }, amount) {
  const name = t('paychecks.leftToAssign', { amount });
  await expect(page.getByRole('status', { name, exact: true })).toBeVisible();
}

export async function expectEssentials(phone, amountsByName) {
  for (const [name, amount] of Object.entries(amountsByName)) await expectRow(phone, name, amount);
}

export async function acceptSetAside(phone, name, amount) {
  await expectMessage(phone, 'paychecks.setAside.offer', { name, amount });
  await pressButton(phone, 'paychecks.setAside.accept');
}

export async function acceptPayoffExtra(phone, name, amount) {
  await pressButton(phone, 'paychecks.lines.payoffExtra', { name, amount });
}

export async function assignAmount({ page }, lineTitle, amount) {
  await getTextbox(page, lineTitle).fill(amount);
}

export async function assignExtraToDebt(phone, name, amount) {
  await pressButton(phone, 'paychecks.lines.addExtra');
  await phone.page.getByRole('dialog').getByRole('button', { name }).click();
  await expectNoOpenSheet(phone);
  await assignAmount(phone, phone.t('ledger.rows.extraTo', { name }), amount);
}

/** Saves a balanced plan, and ends on its Payday Promise. */
export async function savePlan(phone) {
  await pressButton(phone, 'common.actions.save');
  await expectMessage(phone, 'payments.promise.title');
}

/** Checks that `expectedRest` is left to assign, puts it in the line `lineTitle` and saves the plan. */
export async function savePlanWithRest(phone, lineTitle, expectedRest) {
  await expectLeftToAssign(phone, expectedRest);
  await getTextbox(phone.page, lineTitle).click();
  await pressButton(phone, 'paychecks.lines.putRestHere');
  await savePlan(phone);
}

export async function reserveGroceryAmount(phone, amount) {
  await pressButton(phone, 'paychecks.rescue.keepMoney');
  await assignAmount(phone, phone.t('household.setup.starterBuckets.groceries'), amount);
}

/** Checks Debt Rescue's total `shortfall`, and its `rows` in order, each `[name, coverageText]`. */
export async function expectRescue(phone, shortfall, rows) {
  await expectLabelledAmount(phone, 'paychecks.rescue.stillNeeded', shortfall);
  for (const [index, [name, coverageText]] of rows.entries()) {
    await expect(getRow(phone, String(index + 1), name)).toContainText(coverageText);
  }
}

/** Ends on the Payday Promise. */
export async function saveRescuePlan(phone) {
  await pressButton(phone, 'paychecks.rescue.save');
  await expectMessage(phone, 'payments.promise.title');
}
