const STABLE_FRAME_COUNT = 8;
// An endless animation, such as a spinner, never becomes stable.
const MAX_FRAME_COUNT = 180;

/** Resolves once the fonts are loaded and the DOM is unchanged for `STABLE_FRAME_COUNT` frames. */
export function waitForStableScreen(page) {
  return page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      await document.fonts.ready;

      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => {
        unchangedFrameCount = 0;
      });
      observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });

      for (let frame = 0; frame < maxFrameCount && unchangedFrameCount < stableFrameCount; frame += 1) {
        await new Promise(requestAnimationFrame);
        unchangedFrameCount += 1;
      }
      observer.disconnect();
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}
