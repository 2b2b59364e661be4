/** Shared by the emulated functions and the seed, so that `deleteAccount` finds the counters of both. */
export function getServerSecret() {
  return 'dev-server-secret';
}
