import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { buildForecastSeed, SMALL_LOAN, VISA_CARD } from './support/forecast';
import { openRoute } from './support/phone';

const SEED = buildForecastSeed([VISA_CARD, SMALL_LOAN]);

async function dragToRightEdge(page, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width - 1, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('acceptance check 8: avalanche and snowball differ in target and timeline', async ({ openPlan }) => {
  const { page } = await openPlan(SEED);
  await openRoute(page, 'StrategyCompare');

  await page.getByRole('textbox', { name: 'Extra each month' }).fill('100');

  const getOrder = (strategy) => page.getByRole('list', { name: strategy }).getByRole('listitem');
  await expect(page.getByRole('radio', { name: 'Avalanche' })).toHaveText(
    /20 months\$725 interestFirst: Visa card/,
  );
  await expect(page.getByRole('radio', { name: 'Snowball' })).toHaveText(
    /20 months\$796 interestFirst: Small loan/,
  );
  await expect(page.getByText('Avalanche costs about $71 less in interest.')).toBeVisible();
  await expect(getOrder('Avalanche')).toHaveText([/Visa cardSep 2028/, /Small loanSep 2028/]);
  await expect(getOrder('Snowball')).toHaveText([/Small loanJun 2027/, /Visa cardSep 2028/]);
});

test('dragging the slider changes the debt-free date', async ({ openPlan }) => {
  const { page } = await openPlan(SEED);
  await openRoute(page, 'StrategyCompare');

  await dragToRightEdge(page, page.getByRole('slider', { name: 'Extra payment' }));

  await expect(page.getByRole('textbox', { name: 'Extra each month' })).toHaveValue('500');
  await expect(page.getByText('August 2027', { exact: true })).toBeVisible();
});

test('scrubbing the chart shows the month under the finger', async ({ openPlan }) => {
  const { page } = await openPlan(SEED);
  await openRoute(page, 'StrategyCompare');
  const chart = page.getByRole('slider', { name: 'Chart of your total debt' });

  await dragToRightEdge(page, chart);

  await expect(chart.getByText('November 2031')).toBeVisible();
});
