/**
 * Resolves once the server has acknowledged every edit that the phone of `page` can send. A phone that is offline
 * or has no app loaded can send none. Online, "Not synced" appears too late to tell.
 */
export async function waitForOutbox(page) {
  await page.waitForFunction(() => {
    const canSend = globalThis.zeroward && navigator.onLine;
    return !canSend || !Object.keys(localStorage).some((key) => key.includes('/outbox/'));
  });
}
