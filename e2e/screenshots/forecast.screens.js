import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { test } from '../support/fixtures';
import { buildForecastSeed, SMALL_LOAN, VISA_CARD } from '../support/forecast';
import { getButton, getTextbox } from '../support/locators';
import { openRoute } from '../support/phone';
import { captureScreen } from './support/captureScreen';
import { closeSheet } from './support/closeSheet';
import { fillStorage, stallStorage } from './support/storageStates';

const SEEDS_BY_STATE = {
  'no-debts': buildForecastSeed([]),
  'debt-free': buildForecastSeed([{ ...VISA_CARD, balance: 0 }]),
  'one-debt': buildForecastSeed([VISA_CARD]),
  identical: buildForecastSeed([VISA_CARD, { ...SMALL_LOAN, aprMilliPercent: 29_000 }]),
  'exceeds-horizon': buildForecastSeed([{ ...SMALL_LOAN, balance: 20_000_00, aprMilliPercent: 1000 }]),
  locked: { ...buildForecastSeed([VISA_CARD]), isPro: false },
};

// A row's name is its title followed by its subtitle.
const getRow = (page, title) => page.getByRole('button', { name: title });

for (const [stateName, seedOptions] of Object.entries(SEEDS_BY_STATE)) {
  test(`strategy compare: ${stateName} @regular-width-only`, async ({ openPlan }) => {
    const { page } = await openPlan(seedOptions);

    await openRoute(page, 'StrategyCompare');

    await captureScreen(page, `forecast-${stateName}`);
  });
}

test('a forecast that does not pay off, and saving it @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan(buildForecastSeed([{ ...VISA_CARD, minimum: 30_00 }, SMALL_LOAN]));

  await openRoute(page, 'StrategyCompare');
  await captureScreen(page, 'forecast-non-amortizing');

  await getRow(page, t('forecast.schedule.title')).click();
  await captureScreen(page, 'forecast-schedule-non-amortizing');

  await openRoute(page, 'Scenarios');
  await captureScreen(page, 'forecast-scenarios-empty');

  await openRoute(page, 'StrategyCompare');
  await getRow(page, t('forecast.scenarios.saveAs')).click();
  await getTextbox(page, t('forecast.scenarios.name')).fill('As it is');
  await fillStorage(page);
  await getButton(page, t('forecast.scenarios.save')).click();
  await captureScreen(page, 'forecast-scenario-save-failed');

  await stallStorage(page);
  await getButton(page, t('forecast.scenarios.save')).click();
  await captureScreen(page, 'forecast-scenario-saving');
});

test('the forecast and scenarios after a lapse @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, hasLapsed: true });

  await openRoute(page, 'StrategyCompare');
  await captureScreen(page, 'forecast-lapsed');

  await openRoute(page, 'Scenarios');
  await captureScreen(page, 'forecast-scenarios-lapsed');
});

test('a forecast with What-If, its schedule and scenarios', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, isPro: true });

  await openRoute(page, 'StrategyCompare');
  await captureScreen(page, 'forecast-compare');

  await getRow(page, t('forecast.debtFreeBy.title')).click();
  await captureScreen(page, 'forecast-target-month');

  await closeSheet(page, t('common.actions.close'));
  await getRow(page, t('forecast.lumpSums.add')).click();
  await getTextbox(page, t('forecast.lumpSums.amount')).fill('2400');
  await captureScreen(page, 'forecast-lump-sum');

  await getButton(page, t('forecast.lumpSums.confirm')).click();
  const chart = page.getByRole('slider').first();
  await chart.click({ position: { x: 90, y: 80 } });
  await captureScreen(page, 'forecast-what-if');

  await getRow(page, t('forecast.scenarios.saveAs')).click();
  await captureScreen(page, 'forecast-scenario-editor');

  await closeSheet(page, t('common.actions.close'));
  await getRow(page, t('forecast.schedule.title')).click();
  await captureScreen(page, 'forecast-schedule');

  await openRoute(page, 'Scenarios');
  await captureScreen(page, 'forecast-scenarios');

  await openRoute(page, 'StrategyCompare');
  await getButton(page, t('common.amounts.hide')).click();
  await captureScreen(page, 'forecast-amounts-hidden');
});
