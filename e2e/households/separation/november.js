import { expect } from '@playwright/test';

import { test } from '../../support/fixtures';
import {
  expectMessage,
  expectRow,
  expectText,
  getRow,
  goBack,
  openTab,
  pressButton,
  pressRow,
  setDate,
} from '../steps/controls';
import { expectDebts, expectNoOpenCommitments } from '../steps/figures';
import { finishMeetingSteps, pressItemAction, saveMeeting } from '../steps/meetings';
import { confirmAsPlanned, confirmLenderBalance } from '../steps/payments';
import { openPayday, savePlan, savePlanWithRest } from '../steps/planner';

export async function simulateNovember(camille, noe) {
  await test.step('November 1: Camille repeats her plan', async () => {
    await setDate([camille, noe], '2025-11-01');
    await openPayday(camille, 'Camille');
    await pressButton(camille, 'paychecks.lines.sameAsLastTime');
    await savePlan(camille);
    await confirmAsPlanned(camille, 4, '2 200 €');
    await goBack(camille);
  });

  await test.step('November 12: Noé leaves', async () => {
    await setDate([camille, noe], '2025-11-12');
    await pressButton(noe, 'home.settings');
    await pressRow(noe, 'settings.account.leave');
    await pressButton(noe, 'account.leave.action');
    await pressButton(noe, 'account.leave.confirm');
    await expectMessage(noe, 'household.setup.title');
  });

  await test.step('Camille is told, and his salary is no longer expected', async () => {
    await expectMessage(camille, 'home.departure.title');
    await pressButton(camille, 'home.nextDue.lookAhead');
    await expectMessage(camille, 'home.upcoming.expectedPay', { amount: '2 200 €' });
    await goBack(camille);
  });

  await test.step('November 13: deleting his loan releases its open payment', async () => {
    await setDate([camille], '2025-11-13');
    await openTab(camille, 'debts');
    await getRow(camille, 'Prêt auto', camille.t('common.members.formerPartner')).click();
    await pressButton(camille, 'debts.edit');
    await pressButton(camille, 'debts.delete.action');
    await pressButton(camille, 'common.actions.delete');
    await openTab(camille, 'home');
    await pressRow(camille, 'home.prompts.unbalanced', { amount: '212,40 €' });
    await savePlanWithRest(camille, 'Fonds d’urgence', '212,40 €');
    await getRow(camille, 'Fonds d’urgence').click();
    await pressButton(camille, 'payments.wording.deposit.confirm', { amount: '212,40 €' });
    await goBack(camille);
  });

  await test.step('November 20: her meeting finds the bill that his salary used to cover', async () => {
    await setDate([camille], '2025-11-20');
    await expectRow(camille, 'Électricité', '84,90 €');
    await pressButton(camille, 'meetings.start');
    await expectMessage(camille, 'meetings.funding.title', { count: 1 });
    await getRow(camille, 'Électricité', '84,90 €').click();
    await pressButton(camille, 'payments.obligation.alreadyPaid');
    await expectMessage(camille, 'meetings.funding.clearTitle');
    await finishMeetingSteps(camille, 'funding');
    await pressItemAction(camille, 'Carte', 'meetings.actions.updateBalance');
    await confirmLenderBalance(camille, '2 405,75');
    await finishMeetingSteps(camille, 'payments', 'agreements');
    await saveMeeting(camille);
  });

  await test.step('Her phone shows the figures for November', async () => {
    await setDate([camille], '2025-11-30');
    await expectDebts([camille], {
      total: '2 405,75 €',
      paidOff: '594,75 €',
      balances: { Carte: '2 405,75 €' },
    });
    await expectNoOpenCommitments([camille]);
  });

  await test.step('The history keeps his paychecks, as those of a former partner', async () => {
    await pressRow(camille, 'home.links.history');
    await expectText(camille, '9 800,00 €');
    await expect(getRow(camille, camille.t('common.members.formerPartner'), '1 600,00 €')).toHaveCount(2);
  });
}
