import { test } from '../../support/fixtures';
import { expectMessage, expectRow, goBack, openTab, pressButton, setDate } from '../steps/controls';
import {
  expectDebts,
  expectOpenTotal,
  expectPartnerBalance,
  expectProgressOnPlan,
  expectSavings,
} from '../steps/figures';
import { finishMeetingSteps, pressItemAction, saveMeeting } from '../steps/meetings';
import { confirmAsPlanned } from '../steps/payments';
import {
  acceptPayoffExtra,
  acceptSetAside,
  expectEssentials,
  expectLeftToAssign,
  openPayday,
  savePlan,
  savePlanWithRest,
} from '../steps/planner';

export async function simulateMay(alex, sam) {
  const phones = [alex, sam];

  await test.step('May 14: the store card’s minimum joins the extra', async () => {
    await setDate(phones, '2027-05-14');
    await openPayday(alex, 'Alex');
    await expectEssentials(alex, { Visa: '$100.00', Power: '$120.00', 'Car loan': '$310.00' });
    await acceptPayoffExtra(alex, 'Visa', '$110');
    await savePlanWithRest(alex, 'Groceries', '$860.00');
    await confirmAsPlanned(alex, 5, '$1,500');
    await goBack(alex);
  });

  await test.step('May 14: Sam is paid before the weekend, and no Essential is funded twice', async () => {
    await expectRow(sam, sam.t('home.links.latestPromise'), 'May 14');
    await openPayday(sam, 'Sam');
    await expectLeftToAssign(sam, '$1,100.00');
    await acceptPayoffExtra(sam, 'Visa', '$110');
    await savePlanWithRest(sam, 'Emergency fund', '$990.00');
    await confirmAsPlanned(sam, 2, '$1,100');
    await goBack(sam);
  });

  await test.step('May 28: Alex sets aside for June’s rent', async () => {
    await setDate(phones, '2027-05-28');
    await openPayday(alex, 'Alex');
    await acceptSetAside(alex, 'Rent', '$700');
    await acceptPayoffExtra(alex, 'Visa', '$110');
    await savePlanWithRest(alex, 'Groceries', '$690.00');
    await confirmAsPlanned(alex, 2, '$800');
    await goBack(alex);
  });

  await test.step('May 30: in the meeting, they renew the agreement that is past its review', async () => {
    await setDate(phones, '2027-05-30');
    await pressButton(alex, 'meetings.start');
    await finishMeetingSteps(alex, 'funding', 'payments');
    await pressItemAction(alex, 'Visa', 'meetings.actions.renew');
    await openTab(sam, 'together');
    await expectMessage(sam, 'together.hero.paused', { step: 3, stepCount: 5 });
    await pressButton(sam, 'meetings.resume');
    await pressItemAction(sam, 'Visa', 'meetings.actions.respond');
    await pressButton(sam, 'agreements.actions.accept');
    await goBack(sam);
    await expectMessage(alex, 'meetings.agreements.clearTitle');
    await finishMeetingSteps(alex, 'agreements');
    await saveMeeting(alex);
    await expectMessage(sam, 'meetings.saved.partnerTitle', { name: 'Alex' });
    await pressButton(sam, 'common.actions.done');
    await openTab(sam, 'home');
  });

  await test.step('May 31: Sam’s paycheck completes the rent', async () => {
    await setDate(phones, '2027-05-31');
    await openPayday(sam, 'Sam');
    await expectEssentials(sam, { Rent: '$1,100.00' });
    await savePlan(sam);
    await goBack(sam);
    await openTab(alex, 'buckets');
    await expectRow(alex, 'Rent', '$1,800 funded');
    await openTab(alex, 'home');
  });

  await test.step('Both phones show the figures for May', async () => {
    const balances = { Visa: '$3,616.32', 'Car loan': '$8,158.68' };
    await expectDebts(phones, { total: '$11,775.00', paidOff: '$1,965.00', balances });
    await expectOpenTotal(phones, '$1,800.00');
    await expectPartnerBalance(phones, { confirmed: 'Alex $630, Sam $110', agreed: 'Alex $413, Sam $327' });
    await expectProgressOnPlan(phones, '$1,965.00');
    await expectSavings(phones, 'Emergency fund', '$2,120');
  });
}
