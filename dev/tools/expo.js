import { runCommand } from './processes';

// Disables telemetry, version checks, Bonjour advertising and the download of the debugger shell.
const OFFLINE_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Headless mode would skip the local check for react-dom, and warn that it did.
  EXPO_NO_WEB_SETUP: '0',
};
const LOOPBACK_ENV = {
  ...OFFLINE_ENV,
  // Babel allocates many short-lived objects, which a larger young generation collects less often.
  NODE_OPTIONS: `--max-semi-space-size=128 --require "${require.resolve('./disableLanProbe.cjs')}"`,
};

/** Runs the Expo CLI with the `options` of `runCommand`. Only with `isLan` can it discover the LAN address. */
export function runExpo(args, { isLan = false, ...options }) {
  return runCommand('expo', args, { ...options, env: isLan ? OFFLINE_ENV : LOOPBACK_ENV });
}
