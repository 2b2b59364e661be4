import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { FIRST_PAYDAY } from '../support/payCycle';
import { openRoute, setClock } from '../support/phone';
import { captureScreen } from './support/captureScreen';
import { hideAmounts, removePartner } from './support/planStates';

const DEMO_SEED = { ...DEMO_PLAN, today: '2027-01-19' };

test('home on Pro, and the screens that it opens', async ({ openPlan }) => {
  const { page } = await openPlan({ ...DEMO_SEED, isPro: true });
  await captureScreen(page, 'home');

  await openRoute(page, 'Commitments');
  await captureScreen(page, 'home-commitments');

  await openRoute(page, 'Upcoming');
  await captureScreen(page, 'home-upcoming');

  await openRoute(page, 'HomeCards');
  await captureScreen(page, 'home-cards');
});

test('payday on Free, then with amounts hidden @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan(DEMO_SEED);
  await setClock(page, '2027-01-29T09:41');
  await captureScreen(page, 'home-payday');

  await hideAmounts(page, t);
  await captureScreen(page, 'home-amounts-hidden');

  await openRoute(page, 'PaycheckPlanner');
  await captureScreen(page, 'paychecks-planner-amounts-hidden');
});

test('after a lapse, then offline', async ({ openPlan }) => {
  const { page } = await openPlan({ ...DEMO_SEED, hasLapsed: true });
  await captureScreen(page, 'home-lapsed');

  await page.context().setOffline(true);
  await captureScreen(page, 'home-offline');

  await openRoute(page, 'HomeCards');
  await captureScreen(page, 'home-cards-locked');
});

test('after the partner has left', async ({ openPlan, t }) => {
  const { couple, page } = await openPlan({ ...DEMO_SEED, isPro: true });

  await removePartner(couple);
  await page.getByText(t('home.links.invite')).waitFor();

  await captureScreen(page, 'home-former-partner');

  await page
    .getByText(t('home.cards.partnerBalance.pastHint'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'home-past-comparison');
});

test('first run', async ({ openPlan }) => {
  const { page } = await openPlan();

  await captureScreen(page, 'home-first-run');
});

test('first run, with debts and a bill added', async ({ openPlan }) => {
  const { page } = await openPlan(FIRST_PAYDAY);

  await captureScreen(page, 'home-first-run-last-step');
});

test('alone and without debts @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan({ hasPartner: false });
  await captureScreen(page, 'home-first-run-alone');

  await getButton(page, t('home.checklist.skip')).click();
  await captureScreen(page, 'home-no-debts');

  await openRoute(page, 'Commitments');
  await captureScreen(page, 'home-commitments-empty');

  await openRoute(page, 'Upcoming');
  await captureScreen(page, 'home-upcoming-empty');
});
