/** Changes the responses of the phone's fake store. `settings` are those of dev/fakeBilling.js. */
export async function setBillingSettings(page, settings) {
  await page.evaluate(
    (state) => globalThis.zeroward.services.billing.settingsStore.setState(state),
    settings,
  );
}

/** Makes the billing method `methodName` never settle, which holds the screen in its loading state. */
export async function suspendBillingMethod(page, methodName) {
  await page.evaluate((name) => {
    globalThis.zeroward.services.billing[name] = () => new Promise(() => {});
  }, methodName);
}
