import { expect } from '@playwright/test';

const AXE_SCRIPT_PATH = require.resolve('axe-core/axe.min.js');
const SERIOUS_IMPACTS = ['serious', 'critical'];

const AXE_OPTIONS = {
  resultTypes: ['violations'],
  // These concern the Tab key in the browser preview, and have no counterpart on a phone.
  rules: { 'aria-hidden-focus': { enabled: false }, 'scrollable-region-focusable': { enabled: false } },
};

/** Fails the test, without stopping it, if axe finds a serious violation on the current screen. */
export async function checkAccessibility(page, screenName = 'the current screen') {
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  if (!isAxeLoaded) await page.addScriptTag({ path: AXE_SCRIPT_PATH });
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );

  const descriptions = violations
    .filter((violation) => SERIOUS_IMPACTS.includes(violation.impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(descriptions, `Accessibility violations on ${screenName}`).toEqual([]);
}
