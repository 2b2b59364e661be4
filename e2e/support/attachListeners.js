import { waitForOutbox } from './waitForOutbox';

/**
 * Runs `action`, which makes the phone of `page` attach its Firestore listeners. The emulator can omit a write
 * that commits meanwhile, so this first waits for the other phones' outboxes, and afterwards for the listeners.
 */
export async function attachListeners(page, action) {
  const contexts = page.context().browser().contexts();
  const otherPages = contexts.flatMap((context) => context.pages()).filter((otherPage) => otherPage !== page);
  await Promise.all(otherPages.map(waitForOutbox));

  await action();

  await page.evaluate(async () => {
    if (navigator.onLine) await globalThis.zeroward.services.database.waitForListeners();
  });
}
