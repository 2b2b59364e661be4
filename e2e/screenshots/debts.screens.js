import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { test } from '../support/fixtures';
import { getButton, getTextbox } from '../support/locators';
import { openRoute, waitForRoute } from '../support/phone';
import { captureScreen } from './support/captureScreen';
import { hideAmounts, removePartner } from './support/planStates';
import { fillStorage, stallStorage } from './support/storageStates';

const CARD = { type: 'card', aprMilliPercent: 24_990, minimum: 40_00, dueDay: 25, borrowerId: null };
const LONGEST_NAME = 'Lakeside Community Credit Union home equity line (two of us)';
const LARGEST_AMOUNT = 10_000_000_00;

function addUnusualDebts(builder) {
  const promotion = { aprMilliPercent: 0, endMonth: '2027-06' };
  builder.addDebt({ ...CARD, id: 'sofa', name: 'Sofa', balance: 1300_00, promotion });
  builder.addDebt({ ...CARD, id: 'store', name: 'Store card', balance: 180_00 });
  builder.confirmPayment({ targetId: 'store' }, { amount: 180_00 });
  builder.addDebt({ ...CARD, id: 'travel', name: 'Travel card', balance: 0, minimum: 0 });
  builder.updateBalance('travel', 420_00);
  builder.addDebt({ ...CARD, name: 'Spare card', balance: 0, minimum: 0 });
}

function addLargestTargets(builder) {
  const name = LONGEST_NAME;
  builder.addDebt({ ...CARD, id: 'debt', name, balance: LARGEST_AMOUNT, minimum: LARGEST_AMOUNT / 2 });
  builder.addBucket({ id: 'goal', name, kind: 'goal', icon: 'home', target: LARGEST_AMOUNT });
  builder.recordPaycheck({ amount: LARGEST_AMOUNT, restTargetId: 'goal' });
}

test('debts and their details', async ({ openPlan, t }) => {
  const { page } = await openPlan(DEMO_PLAN);

  await openRoute(page, 'Debts');
  await captureScreen(page, 'debts');

  await openRoute(page, 'DebtDetail', { debtId: 'visa' });
  await captureScreen(page, 'debt-detail');

  await openRoute(page, 'DebtHistory', { debtId: 'visa' });
  await captureScreen(page, 'debt-history');

  await openRoute(page, 'DebtDetail', { debtId: 'store-card' });
  await captureScreen(page, 'debt-detail-stale');

  await getButton(page, new RegExp(`^${t('debts.history.balanceUpdated')}`))
    .first()
    .click();
  await captureScreen(page, 'debt-remove-balance');
});

test('debt editor', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, isPro: true });

  await openRoute(page, 'DebtEditor', { debtId: 'store-card' });
  await getTextbox(page, t('debts.editor.minimum')).fill('600000');
  await getTextbox(page, t('debts.editor.minimum')).blur();
  await captureScreen(page, 'debt-editor');

  await getButton(page, t('debts.editor.moreOptions')).click();
  await page.getByRole('switch', { name: t('debts.editor.promotion') }).click();
  await captureScreen(page, 'debt-editor-promotion');

  await getButton(page, t('debts.delete.action')).click();
  await captureScreen(page, 'debt-delete');
});

test('paying off a debt offline', async ({ openPlan, t }) => {
  const { page } = await openPlan(DEMO_PLAN);
  await page.context().setOffline(true);

  await openRoute(page, 'DebtDetail', { debtId: 'store-card' });
  await getButton(page, t('debts.balance.title')).click();
  await getTextbox(page, t('debts.balance.label')).fill('1892');
  await captureScreen(page, 'debt-update-balance');

  await getTextbox(page, t('debts.balance.label')).fill('1832');
  await captureScreen(page, 'debt-update-balance-lower');

  await getTextbox(page, t('debts.balance.label')).fill('0');
  await captureScreen(page, 'debt-update-balance-zero');
  await getButton(page, t('debts.balance.markPaidOff')).click();
  await waitForRoute(page, 'DebtPaidOff');
  await captureScreen(page, 'debt-paid-off');

  await getButton(page, t('common.actions.done')).click();
  await captureScreen(page, 'debt-detail-paid-off');

  await openRoute(page, 'Debts');
  await captureScreen(page, 'debts-paid-off');

  await openRoute(page, 'DebtDetail', { debtId: 'store-card' });
  await getButton(page, t('debts.archive.action')).click();
  await getButton(page, t('targets.archive.confirm')).click();
  await waitForRoute(page, 'Debts');
  await openRoute(page, 'ArchivedDebts');
  await captureScreen(page, 'debts-archived');

  await openRoute(page, 'DebtDetail', { debtId: 'store-card' });
  await captureScreen(page, 'debt-detail-archived');
});

test('the first debt @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan({ hasPartner: false });

  await openRoute(page, 'Debts');
  await captureScreen(page, 'debts-empty');

  await getButton(page, t('debts.add')).click();
  await captureScreen(page, 'debt-editor-new');

  await getButton(page, t('debts.editor.save')).click();
  await captureScreen(page, 'debt-editor-empty-fields');

  await openRoute(page, 'DebtDetail', { debtId: 'unknown' });
  await captureScreen(page, 'debt-detail-missing');
});

test('unusual debts, and a save that fails', async ({ openPlan, t }) => {
  const { page } = await openPlan({ today: '2027-01-19', buildPlan: addUnusualDebts });

  await openRoute(page, 'Debts');
  await captureScreen(page, 'debts-at-zero');

  await openRoute(page, 'DebtDetail', { debtId: 'travel' });
  await captureScreen(page, 'debt-detail-no-minimum');

  await openRoute(page, 'DebtDetail', { debtId: 'store' });
  await captureScreen(page, 'debt-detail-at-zero');

  await openRoute(page, 'DebtDetail', { debtId: 'sofa' });
  await captureScreen(page, 'debt-detail-promotion');

  await getButton(page, t('debts.edit')).click();
  await fillStorage(page);
  await getTextbox(page, t('debts.editor.name')).fill('Corner sofa');
  await getButton(page, t('common.actions.saveChanges')).click();
  await captureScreen(page, 'debt-editor-save-failed');

  await stallStorage(page);
  await getButton(page, t('common.actions.saveChanges')).click();
  await captureScreen(page, 'debt-editor-saving');
});

test('correcting a balance, and a save that fails @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan({ buildPlan: addUnusualDebts });

  await openRoute(page, 'DebtDetail', { debtId: 'sofa' });
  await getButton(page, t('debts.balance.title')).click();
  await getTextbox(page, t('debts.balance.label')).fill('130');
  await captureScreen(page, 'debt-update-balance-correction');

  await fillStorage(page);
  await getButton(page, t('debts.balance.save')).click();
  await captureScreen(page, 'debt-update-balance-save-failed');
});

test('a former partner’s debt, then with amounts hidden @regular-width-only', async ({ openPlan, t }) => {
  const { couple, page } = await openPlan(DEMO_PLAN);
  await removePartner(couple);

  await openRoute(page, 'Debts');
  await getButton(page, new RegExp(t('common.members.formerPartner'))).waitFor();
  await captureScreen(page, 'debts-former-partner');

  await openRoute(page, 'DebtDetail', { debtId: 'store-card' });
  await captureScreen(page, 'debt-detail-former-partner');

  await getButton(page, t('debts.edit')).click();
  await captureScreen(page, 'debt-editor-former-partner');

  await hideAmounts(page, t);
  await openRoute(page, 'Debts');
  await captureScreen(page, 'debts-amounts-hidden');

  await openRoute(page, 'DebtDetail', { debtId: 'visa' });
  await captureScreen(page, 'debt-detail-amounts-hidden');

  await getButton(page, t('debts.edit')).click();
  await captureScreen(page, 'debt-editor-amounts-hidden');
});

test('the longest name and largest amount at 430 points @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPlan(
    { today: '2027-01-19', isPro: true, buildPlan: addLargestTargets },
    { viewport: { width: 430, height: 932 } },
  );
  await captureScreen(page, 'home-largest');

  await openRoute(page, 'Buckets');
  await captureScreen(page, 'buckets-largest');

  await openRoute(page, 'BucketDetail', { bucketId: 'goal' });
  await captureScreen(page, 'bucket-detail-largest');

  await openRoute(page, 'Debts');
  await captureScreen(page, 'debts-largest');

  await openRoute(page, 'DebtDetail', { debtId: 'debt' });
  await captureScreen(page, 'debt-detail-largest');

  await openRoute(page, 'DebtEditor', { debtId: 'debt' });
  await captureScreen(page, 'debt-editor-largest');
});
