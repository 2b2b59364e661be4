// Not in `afterEach`: the previous app must unmount under the fake timers that it started with.
beforeEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});
