const BLANK_PATH = '/blank.html';

/**
 * Hands out pages on the app's origin, each in its own browser context, with empty storage and no running app.
 * With `canReusePages`, a released page is handed out again: it keeps the loaded and optimized bundle, which saves
 * most of the CPU time of a journey. A page with its own `contextOptions` is never reused.
 */
export function createPagePool(browser, { canReusePages }) {
  const idlePages = [];
  const reusablePages = new Set();

  async function acquirePage(contextOptions) {
    const isReusable = canReusePages && Object.keys(contextOptions).length === 0;
    if (isReusable && idlePages.length > 0) return idlePages.pop();

    const context = await browser.newContext(contextOptions);
    const page = await context.newPage();
    await page.goto(BLANK_PATH);
    if (isReusable) reusablePages.add(page);
    return page;
  }

  async function releasePage(page) {
    if (!reusablePages.has(page)) {
      await page.context().close();
      return;
    }
    await page.evaluate(() => globalThis.zeroward.stopApp());
    await page.context().setOffline(false);
    // The app's storage, key store and sign-in are all in localStorage.
    await page.evaluate(() => localStorage.clear());
    idlePages.push(page);
  }

  return { acquirePage, releasePage };
}
