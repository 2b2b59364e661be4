import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { test } from '../support/fixtures';
import { getButton, getRadio, getTextbox } from '../support/locators';
import { goOnline, openRoute } from '../support/phone';
import { captureScreen } from './support/captureScreen';
import { closeSheet } from './support/closeSheet';
import { removePartner } from './support/planStates';
import { fillStorage, stallStorage } from './support/storageStates';

test('questions in each status, offline and after the partner leaves', async ({ openPlan, t }) => {
  const { couple, page } = await openPlan({ ...DEMO_PLAN, isPro: true });

  await openRoute(page, 'Questions');
  await captureScreen(page, 'questions-list');

  await openRoute(page, 'Question', { questionId: 'lastPayment' });
  await captureScreen(page, 'questions-your-turn');

  await openRoute(page, 'Question', { questionId: 'windfall' });
  await page.getByText('Most of it to the Visa').waitFor();
  await captureScreen(page, 'questions-revealed');

  await openRoute(page, 'QuestionComposer');
  await captureScreen(page, 'questions-composer');

  await openRoute(page, 'Question', { questionId: 'enoughSavings' });
  await page.getByText('Three months of rent').waitFor();
  await captureScreen(page, 'questions-waiting');

  await getButton(page, t('questions.waiting.change')).click();
  await page.context().setOffline(true);
  await captureScreen(page, 'questions-change-offline');

  await openRoute(page, 'Together');
  await openRoute(page, 'Question', { questionId: 'childhood' });
  await page.getByText(t('questions.answer.offline')).first().waitFor();
  await captureScreen(page, 'questions-revealed-offline');

  await removePartner(couple);
  await goOnline(page);
  await openRoute(page, 'Together');
  await openRoute(page, 'Questions');
  await captureScreen(page, 'questions-former-partner');

  await openRoute(page, 'Question', { questionId: 'enoughSavings' });
  await captureScreen(page, 'questions-closed');
});

test('answers that fail to load while online @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, isPro: true });
  await page.evaluate(() => {
    globalThis.zeroward.services.database.getDocument = () => Promise.reject({ code: 'unknown' });
  });

  await openRoute(page, 'Question', { questionId: 'windfall' });

  await page.getByText(t('questions.answer.loadFailed')).waitFor();
  await captureScreen(page, 'questions-load-failed');
});

test('a written question whose answer fails to save @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan({ isPro: true });

  await openRoute(page, 'QuestionComposer');
  await getRadio(page, t('questions.composer.writeOwn')).click();
  await getTextbox(page, t('questions.composer.label')).fill(
    'How would you feel about selling the second car?',
  );
  await captureScreen(page, 'questions-composer-own');

  await getButton(page, t('questions.composer.submit')).click();
  await getButton(page, t('questions.withdraw.action')).click();
  await captureScreen(page, 'questions-withdraw');

  await closeSheet(page, t('common.actions.cancel'));
  await getTextbox(page, t('questions.answer.label')).fill('Relieved, mostly.');
  await fillStorage(page);
  await getButton(page, t('questions.answer.save')).click();
  await captureScreen(page, 'questions-save-failed');

  await stallStorage(page);
  await getButton(page, t('questions.answer.save')).click();
  await captureScreen(page, 'questions-saving');
});
