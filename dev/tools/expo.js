import { runCommand } from './processes';

// Disables telemetry, version checks, Bonjour advertising and the download of the debugger shell.
const OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const LOOPBACK_ENV = {
  ...OFFLINE_ENV,
  NODE_OPTIONS: `--require "${require.resolve('./disableLanProbe.cjs')}"`,
};

/** Runs the Expo CLI on the project in `cwd`. Only with `isLan` can it discover this machine's network address. */
export function runExpo(args, { cwd, isLan = false, signal }) {
  return runCommand('expo', args, { cwd, env: isLan ? OFFLINE_ENV : LOOPBACK_ENV, signal });
}
