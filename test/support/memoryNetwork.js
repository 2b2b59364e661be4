/** The network service of one device, plus `isOnline()` and `setOnline(isOnline)` for tests. */
export function createMemoryNetwork({ isOnline: isInitiallyOnline = true } = {}) {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;

  return {
    subscribe(onChange) {
      listeners.add(onChange);
      onChange(isOnline);
      return () => listeners.delete(onChange);
    },

    isOnline: () => isOnline,

    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      for (const listener of [...listeners]) listener(isOnline);
    },
  };
}
