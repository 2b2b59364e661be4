import { test } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../../dev/tools/paths';
import { checkAccessibility } from '../../support/accessibility';
import { waitForStableScreen } from '../../support/waitForStableScreen';

// In points. A smaller overflow is only the list's bottom padding.
const MIN_OVERFLOW_HEIGHT = 16;
const MAX_VIEWPORT_HEIGHT = 4000;

/** Returns the height in points that the frontmost scroll view hides. */
function measureOverflow(page) {
  return page.evaluate(() => {
    const overflowHeights = [...document.querySelectorAll('div')]
      .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .filter((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      })
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

async function extendViewport(page, extraHeight) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.min(height + extraHeight, MAX_VIEWPORT_HEIGHT) });
}

async function writeImage(page, name, colorScheme) {
  const { outputSubdirectory = '' } = test.info().project.metadata;
  await page.emulateMedia({ colorScheme });
  await waitForStableScreen(page);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', outputSubdirectory, `${name}-${colorScheme}.png`),
    animations: 'disabled',
  });
}

/**
 * Writes the current screen to screenshots/`name`-light.png and -dark.png, and checks it with axe.
 * A screen that scrolls is also written whole, as `name`-full-light.png.
 */
export async function captureScreen(page, name) {
  if (!test.info().project.metadata.isLightOnly) await writeImage(page, name, 'dark');
  await writeImage(page, name, 'light');
  await checkAccessibility(page, name);

  const overflowHeight = await measureOverflow(page);
  if (overflowHeight < MIN_OVERFLOW_HEIGHT) return;

  const viewport = page.viewportSize();
  await extendViewport(page, overflowHeight);
  // Some screens add an illustration in a taller window.
  await waitForStableScreen(page);
  await extendViewport(page, await measureOverflow(page));
  await writeImage(page, `${name}-full`, 'light');
  await page.setViewportSize(viewport);
}
