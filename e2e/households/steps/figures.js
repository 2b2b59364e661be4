// Each check starts and ends on Home, and runs on every one of `phones`. Amounts are the text shown.
import { expect } from '@playwright/test';

import { expectLabelledAmount, expectMessage, expectRow, goBack, openTab, pressRow } from './controls';

/** `balances` maps each open debt's name to its balance. */
export async function expectDebts(phones, { total, paidOff, balances }) {
  const paidOffKey = phones.length > 1 ? 'home.hero.paidOffTogether' : 'home.hero.paidOff';
  for (const phone of phones) {
    await expectLabelledAmount(phone, 'home.hero.total', total);
    await expectLabelledAmount(phone, paidOffKey, paidOff);
    await openTab(phone, 'debts');
    for (const [name, balance] of Object.entries(balances)) await expectRow(phone, name, balance);
    await openTab(phone, 'home');
  }
}

export async function expectOpenTotal(phones, amount) {
  for (const { page, t } of phones) {
    await expect(page.getByRole('button', { name: t('home.commitments.seeAll') })).toHaveText(amount);
  }
}

export async function expectNoOpenCommitments(phones) {
  for (const phone of phones) await expectMessage(phone, 'home.commitments.empty.title');
}

export async function expectShortfall(phones, name, amount) {
  for (const phone of phones) await expectRow(phone, name, amount, phone.t('ledger.funding.short'));
}

export async function expectSavings(phones, name, amount) {
  for (const phone of phones) {
    await openTab(phone, 'buckets');
    await expectRow(phone, name, phone.t('buckets.list.saved', { amount }));
    await openTab(phone, 'home');
  }
}

async function expectComparison({ page, t }, key, amounts) {
  await expect(page.getByRole('group', { name: t(key) })).toHaveAccessibleName(`${t(key)}: ${amounts}`);
}

/** Checks this month's Partner Balance. `confirmed` and `agreed` read as "Alex $310, Sam $100". */
export async function expectPartnerBalance(phones, { confirmed, agreed }) {
  for (const phone of phones) {
    await pressRow(phone, 'home.cards.partnerBalance.title');
    await expectComparison(phone, 'agreements.balance.confirmed', confirmed);
    await expectComparison(phone, 'agreements.balance.agreedShare', agreed);
    await goBack(phone);
  }
}

/** Checks that Shared progress shows `paidOff`, and the couple as on their payoff plan. */
export async function expectProgressOnPlan(phones, paidOff) {
  for (const phone of phones) {
    await pressRow(phone, 'progress.title');
    await expectLabelledAmount(phone, 'progress.paidOffTogether', paidOff);
    await expectMessage(phone, 'progress.standing.onTrack.title');
    await goBack(phone);
  }
}
