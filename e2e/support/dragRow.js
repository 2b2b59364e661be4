import { waitForStableScreen } from './waitForStableScreen';

/** Drags a row of a `ReorderList` by the locator `handle` onto the locator `targetHandle`. */
export async function dragRow(page, handle, targetHandle) {
  await waitForStableScreen(page);
  const { x, y, width, height } = await targetHandle.boundingBox();
  await handle.hover();
  await page.mouse.down();
  await waitForStableScreen(page);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await waitForStableScreen(page);
  await page.mouse.up();
}
