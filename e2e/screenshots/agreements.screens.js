import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { test } from '../support/fixtures';
import { buildForecastSeed, SMALL_LOAN, VISA_CARD } from '../support/forecast';
import { getButton, getRadio, getTextbox } from '../support/locators';
import { openRoute } from '../support/phone';
import { captureScreen } from './support/captureScreen';
import { closeSheet } from './support/closeSheet';
import { hideAmounts, removePartner } from './support/planStates';
import { fillStorage, stallStorage } from './support/storageStates';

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

test('agreements without debts @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPlan({ isPro: true });

  await openRoute(page, 'Agreements');

  await captureScreen(page, 'agreements-no-debts');
});

test('agreements in each status, and a counter-proposal', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, isPro: true });

  await openRoute(page, 'Agreements');
  await captureScreen(page, 'agreements-list');

  await openRoute(page, 'AgreementDetail', { debtId: 'visa' });
  await captureScreen(page, 'agreements-active');

  await openRoute(page, 'AgreementDetail', { debtId: 'store-card' });
  await captureScreen(page, 'agreements-stale');

  await openRoute(page, 'AgreementDetail', { debtId: 'car-loan' });
  await captureScreen(page, 'agreements-proposed');

  await getButton(page, t('agreements.actions.decline')).click();
  await captureScreen(page, 'agreements-decline');

  await closeSheet(page, t('common.actions.cancel'));
  await getButton(page, t('agreements.actions.counter')).click();
  await getRadio(page, t('agreements.splitMethods.income')).click();
  await captureScreen(page, 'agreements-editor');

  await page.context().setOffline(true);
  await getButton(page, t('agreements.editor.submit')).click();
  await captureScreen(page, 'agreements-not-synced');
});

test('a first proposal that is invalid, fails and is saving @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan(buildForecastSeed([{ ...VISA_CARD, id: 'visa' }]));
  const shareInput = getTextbox(page, t('agreements.editor.share', { name: 'Alex' }));

  await openRoute(page, 'AgreementDetail', { debtId: 'visa' });
  await captureScreen(page, 'agreements-none');

  await getButton(page, t('agreements.actions.propose')).click();
  await getRadio(page, t('agreements.splitMethods.custom')).click();
  await shareInput.fill('120');
  await captureScreen(page, 'agreements-editor-invalid');

  await shareInput.fill('70');
  await fillStorage(page);
  await getButton(page, t('agreements.editor.submit')).click();
  await captureScreen(page, 'agreements-editor-save-failed');

  await stallStorage(page);
  await getButton(page, t('agreements.editor.submit')).click();
  await captureScreen(page, 'agreements-editor-saving');
});

test('Partner Balance by period', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, isPro: true, today: '2027-01-19' });

  await openRoute(page, 'PartnerBalance');
  await captureScreen(page, 'partner-balance-month');

  await getButton(page, t('agreements.balance.period')).click();
  await captureScreen(page, 'partner-balance-period');

  await getRadio(page, t('agreements.balance.allTime')).click();
  await captureScreen(page, 'partner-balance-all-time');

  await hideAmounts(page, t);
  await openRoute(page, 'PartnerBalance');
  await captureScreen(page, 'partner-balance-amounts-hidden');
});

test('Partner Balance and agreements after the partner leaves', async ({ openPlan, t }) => {
  const { couple, page } = await openPlan({ ...DEMO_PLAN, isPro: true, today: '2027-01-19' });
  await openRoute(page, 'PartnerBalance');

  await removePartner(couple);
  await page.getByText(t('agreements.balance.past.notice')).waitFor();
  await captureScreen(page, 'partner-balance-former-partner');

  await openRoute(page, 'Agreements');
  await captureScreen(page, 'agreements-list-former-partner');

  await openRoute(page, 'AgreementDetail', { debtId: 'visa' });
  await captureScreen(page, 'agreements-former-partner');
});
