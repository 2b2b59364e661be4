import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { buildForecastSeed, SMALL_LOAN, VISA_CARD } from '../support/forecast';
import { openRoute } from '../support/phone';

const SEEDS_BY_STATE = {
  'no-debts': buildForecastSeed([]),
  'debt-free': buildForecastSeed([{ ...VISA_CARD, balance: 0 }]),
  'one-debt': buildForecastSeed([VISA_CARD]),
  identical: buildForecastSeed([VISA_CARD, { ...SMALL_LOAN, aprMilliPercent: 29_000 }]),
  'non-amortizing': buildForecastSeed([{ ...VISA_CARD, minimum: 30_00 }, SMALL_LOAN]),
  'exceeds-horizon': buildForecastSeed([{ ...SMALL_LOAN, balance: 20_000_00, aprMilliPercent: 1000 }]),
  locked: { ...buildForecastSeed([VISA_CARD]), isPro: false },
  lapsed: { ...DEMO_PLAN, hasLapsed: true },
};

for (const [stateName, seedOptions] of Object.entries(SEEDS_BY_STATE)) {
  test(`strategy compare: ${stateName} @regular-width-only`, async ({ openPlan }) => {
    const { page } = await openPlan(seedOptions);

    await openRoute(page, 'StrategyCompare');

    await captureScreen(page, `forecast-${stateName}`);
  });
}

test('forecast of the demo plan', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, isPro: true });
  const pressButton = (key) => page.getByRole('button', { name: t(key) }).click();

  await openRoute(page, 'StrategyCompare');
  await captureScreen(page, 'forecast-compare');

  await pressButton('forecast.lumpSums.add');
  await page.getByRole('textbox', { name: t('forecast.lumpSums.amount'), exact: true }).fill('2400');
  await captureScreen(page, 'forecast-lump-sum');

  await pressButton('forecast.lumpSums.confirm');
  await page
    .getByRole('slider')
    .first()
    .click({ position: { x: 90, y: 80 } });
  await captureScreen(page, 'forecast-what-if');

  await pressButton('forecast.scenarios.saveAs');
  await captureScreen(page, 'forecast-scenario-editor');

  await page.getByRole('button', { name: t('common.actions.close'), exact: true }).click();
  await pressButton('forecast.schedule.title');
  await captureScreen(page, 'forecast-schedule');

  await openRoute(page, 'Scenarios');
  await captureScreen(page, 'forecast-scenarios');

  await openRoute(page, 'StrategyCompare');
  await pressButton('common.amounts.hide');
  await captureScreen(page, 'forecast-amounts-hidden');
});
