import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { buildForecastSeed, SMALL_LOAN, VISA_CARD } from '../support/forecast';
import { openRoute } from '../support/phone';
import { hideAmounts, removePartner } from '../support/planStates';

const NEW_PLAN = buildForecastSeed([VISA_CARD, SMALL_LOAN]);
const SEEDS_BY_STATE = {
  empty: NEW_PLAN,
  'no-partner': { ...NEW_PLAN, hasPartner: false },
  locked: { ...NEW_PLAN, isPro: false },
  lapsed: { ...DEMO_PLAN, hasLapsed: true },
};

for (const [stateName, seedOptions] of Object.entries(SEEDS_BY_STATE)) {
  test(`agreements, balance and questions: ${stateName} @regular-width-only`, async ({ openPlan }) => {
    const { page } = await openPlan(seedOptions);

    await openRoute(page, 'Agreements');
    await captureScreen(page, `agreements-${stateName}`);

    await openRoute(page, 'PartnerBalance');
    await captureScreen(page, `partner-balance-${stateName}`);

    await openRoute(page, 'Questions');
    await captureScreen(page, `questions-${stateName}`);
  });
}

test('agreements of the demo plan', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, isPro: true });

  await openRoute(page, 'Agreements');
  await captureScreen(page, 'agreements-list');

  await openRoute(page, 'AgreementDetail', { debtId: 'visa' });
  await captureScreen(page, 'agreements-active');

  await openRoute(page, 'AgreementDetail', { debtId: 'store-card' });
  await captureScreen(page, 'agreements-stale');

  await openRoute(page, 'AgreementDetail', { debtId: 'car-loan' });
  await captureScreen(page, 'agreements-proposed');

  await page.getByRole('button', { name: t('agreements.actions.counter') }).click();
  await page.getByRole('radio', { name: t('agreements.splitMethods.income') }).click();
  await captureScreen(page, 'agreements-editor');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('agreements.editor.submit') }).click();
  await captureScreen(page, 'agreements-not-synced');
});

test('Partner Balance of the demo plan', async ({ openPlan, t }) => {
  const { couple, page } = await openPlan({ ...DEMO_PLAN, isPro: true, today: '2027-01-19' });

  await openRoute(page, 'PartnerBalance');
  await captureScreen(page, 'partner-balance-month');

  await page.getByRole('button', { name: t('agreements.balance.period') }).click();
  await page.getByRole('radio', { name: t('agreements.balance.allTime') }).click();
  await captureScreen(page, 'partner-balance-all-time');

  await hideAmounts(page, t);
  await openRoute(page, 'PartnerBalance');
  await captureScreen(page, 'partner-balance-amounts-hidden');

  await removePartner(couple);
  await openRoute(page, 'AgreementDetail', { debtId: 'visa' });
  await captureScreen(page, 'agreements-former-partner');
});
