export const CLOCK_OFFSET_KEY = 'dev.clockOffsetMs';

/** `services.clock` in the browser preview: the real time plus the offset stored in localStorage. */
export const browserClock = {
  now: () => Date.now() + Number(localStorage.getItem(CLOCK_OFFSET_KEY)),
};
