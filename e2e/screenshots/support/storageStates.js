/** Makes every later write to the phone's storage fail as it does on a full disk. */
export async function fillStorage(page) {
  await page.evaluate(() => {
    globalThis.zeroward.services.storage.setItem = () =>
      Promise.reject(new Error('database or disk is full'));
  });
}

/** Leaves every later write to the phone's storage pending, so that a screen stays in its saving state. */
export async function stallStorage(page) {
  await page.evaluate(() => {
    globalThis.zeroward.services.storage.setItem = () => new Promise(() => {});
  });
}
