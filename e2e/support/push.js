/** Changes the phone's fake PushService. `pushState` holds fields of the store in dev/fakePush.js. */
export async function setPushState(page, pushState) {
  await page.evaluate((state) => globalThis.zeroward.services.push.store.setState(state), pushState);
}
