import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { goOnline, openRoute } from '../support/phone';
import { removePartner } from '../support/planStates';

test('questions of the demo plan', async ({ openPlan, t }) => {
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

  await page.getByRole('button', { name: t('questions.waiting.change') }).click();
  await page.context().setOffline(true);
  await captureScreen(page, 'questions-change-offline');

  await openRoute(page, 'Together');
  await openRoute(page, 'Question', { questionId: 'childhood' });
  await page.getByText(t('questions.answer.loadFailed')).waitFor();
  await captureScreen(page, 'questions-revealed-offline');

  await removePartner(couple);
  await goOnline(page);
  await openRoute(page, 'Together');
  await openRoute(page, 'Questions');
  await captureScreen(page, 'questions-former-partner');
});
