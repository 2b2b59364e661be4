import { expect, test as baseTest } from '@playwright/test';

import { seedCouple } from '../../dev/seed/seedCouple';
import { i18n } from '../../src/i18n';
import { checkAccessibility } from './accessibility';
import { attachListeners } from './attachListeners';
import { buildLocalStorage } from './buildLocalStorage';
import { createPagePool } from './pagePool';
import { launchApp, signIn, waitForRoute } from './phone';
import { waitForStableScreen } from './waitForStableScreen';

export const test = baseTest.extend({
  hasLongContent: [false, { option: true }],
  canReusePages: [false, { option: true, scope: 'worker' }],

  pagePool: [
    ({ browser, canReusePages }, use) => use(createPagePool(browser, { canReusePages })),
    { scope: 'worker' },
  ],

  /** Translates into the project's locale, for locators that must work in every language. */
  t: ({ locale }, use) => use(i18n.getFixedT(locale)),

  /**
   * `openPhone({ user, couple, time, preferences, path, ...contextOptions })` resolves to the page of a new
   * phone. With `user` it is signed in. With `couple` too, it holds the household key and shows Home.
   * When the test ends, no phone may have had an uncaught error or show a serious axe violation.
   */
  async openPhone({ pagePool }, use) {
    const pages = [];
    const pageErrors = [];
    const recordError = (error) => pageErrors.push(error.stack);

    await use(async ({ user, couple, time, preferences, path = '/', ...contextOptions } = {}) => {
      const page = await pagePool.acquirePage(contextOptions);
      pages.push(page);
      page.on('pageerror', recordError);

      const storedValues = await buildLocalStorage({ user, couple, time, preferences });
      await page.evaluate((values) => Object.assign(localStorage, values), storedValues);
      await launchApp(page, path);
      await attachListeners(page, async () => {
        if (user) await signIn(page, user);
        if (couple) await waitForRoute(page, 'Home');
      });
      return page;
    });

    expect.soft(pageErrors, 'Uncaught errors').toEqual([]);
    for (const page of pages.filter((openedPage) => !openedPage.isClosed())) {
      await waitForStableScreen(page);
      await checkAccessibility(page, 'the last screen');
      page.off('pageerror', recordError);
      await pagePool.releasePage(page);
    }
  },

  /** `openPlan(seedOptions, phoneOptions)` seeds a new couple and resolves to `{ couple, page }` for Alex. */
  async openPlan({ openPhone, hasLongContent }, use) {
    await use(async (seedOptions, phoneOptions) => {
      const couple = await seedCouple({ hasLongContent, ...seedOptions });
      return { couple, page: await openPhone({ couple, user: couple.alex, ...phoneOptions }) };
    });
  },

  /** Like `openPlan` for both partners. Resolves to `{ couple, alexPage, samPage }`. */
  async openCouple({ openPhone, openPlan }, use) {
    await use(async (seedOptions, phoneOptions) => {
      const { couple, page: alexPage } = await openPlan(seedOptions, phoneOptions);
      return { couple, alexPage, samPage: await openPhone({ couple, user: couple.sam, ...phoneOptions }) };
    });
  },
});
