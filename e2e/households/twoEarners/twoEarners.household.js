// Alex earns 1,500 every two weeks and Sam 1,100 twice a month. Their rent of 1,800 exceeds either paycheck.
// The expected figures are calculated from the rules in docs/user-guide.md, without the app's code.
import { test } from '../../support/fixtures';
import { simulateApril } from './april';
import { simulateMarch } from './march';
import { simulateMay } from './may';
import { setUpPlan } from './setup';

test('two earners on different schedules, with rent above either paycheck', async ({ openCouple, t }) => {
  const { alexPage, samPage } = await openCouple({ isPro: true, today: '2027-03-05' });
  const alex = { page: alexPage, t };
  const sam = { page: samPage, t };

  await setUpPlan(alex, sam);
  await simulateMarch(alex, sam);
  await simulateApril(alex, sam);
  await simulateMay(alex, sam);
});
