import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openRoute, waitForRoute } from '../support/phone';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const enterText = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

test('debts and their details', async ({ openPlan }) => {
  const { page } = await openPlan(DEMO_PLAN);

  await openRoute(page, 'Debts');
  await captureScreen(page, 'debts');

  await openRoute(page, 'DebtDetail', { debtId: 'visa' });
  await captureScreen(page, 'debt-detail');

  await openRoute(page, 'DebtHistory', { debtId: 'visa' });
  await captureScreen(page, 'debt-history');

  await openRoute(page, 'DebtDetail', { debtId: 'store-card' });
  await captureScreen(page, 'debt-detail-stale');
});

test('debt editor', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, isPro: true });

  await openRoute(page, 'DebtEditor', { debtId: 'store-card' });
  await enterText(page, t('debts.editor.minimum'), '600000');
  await page.getByRole('textbox', { name: t('debts.editor.minimum') }).blur();
  await captureScreen(page, 'debt-editor');

  await pressButton(page, t('debts.editor.moreOptions'));
  await page.getByRole('switch', { name: t('debts.editor.promotion') }).click();
  await captureScreen(page, 'debt-editor-promotion');

  await pressButton(page, t('debts.delete.action'));
  await captureScreen(page, 'debt-delete');
});

test('paying off a debt', async ({ openPlan, t }) => {
  const { page } = await openPlan(DEMO_PLAN);
  await page.context().setOffline(true);

  await openRoute(page, 'DebtDetail', { debtId: 'store-card' });
  await pressButton(page, t('debts.balance.title'));
  await enterText(page, t('debts.balance.label'), '1892');
  await captureScreen(page, 'debt-update-balance');

  await enterText(page, t('debts.balance.label'), '0');
  await pressButton(page, t('debts.balance.markPaidOff'));
  await waitForRoute(page, 'DebtPaidOff');
  await captureScreen(page, 'debt-paid-off');

  await pressButton(page, t('common.actions.done'));
  await captureScreen(page, 'debt-detail-paid-off');

  await openRoute(page, 'Debts');
  await captureScreen(page, 'debts-paid-off');

  await openRoute(page, 'DebtDetail', { debtId: 'store-card' });
  await pressButton(page, t('debts.archive.action'));
  await pressButton(page, t('targets.archive.confirm'));
  await waitForRoute(page, 'Debts');
  await openRoute(page, 'ArchivedDebts');
  await captureScreen(page, 'debts-archived');

  await openRoute(page, 'Home');
  await captureScreen(page, 'home-offline');
});

test('the first debt', { tag: '@regular-width-only' }, async ({ openPlan, t }) => {
  const { page } = await openPlan({ hasPartner: false });

  await openRoute(page, 'Debts');
  await captureScreen(page, 'debts-empty');

  await pressButton(page, t('debts.add'));
  await captureScreen(page, 'debt-editor-new');
});
