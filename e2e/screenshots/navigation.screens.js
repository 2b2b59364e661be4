import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { test } from '../support/fixtures';
import { captureScreen } from './support/captureScreen';

test('add menu', async ({ openPlan, t }) => {
  const { page } = await openPlan(DEMO_PLAN);

  await page.getByRole('button', { name: t('navigation.addMenu.title') }).click();

  await captureScreen(page, 'navigation-add-menu');
});
