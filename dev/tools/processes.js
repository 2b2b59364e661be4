import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './paths';

/** An expected failure, which is reported by its message alone. */
export class ScriptError extends Error {}

/** Runs `main(signal)`. Ctrl-C aborts `signal` instead of exiting, so that `main` can stop its children. */
export async function runScript(main) {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort(new ScriptError(`Stopped by ${signalName}.`)));
  }

  try {
    await main(controller.signal);
  } catch (error) {
    console.error(error instanceof ScriptError ? `\n${error.message}` : error);
    process.exitCode = 1;
    controller.abort(error);
  }
}

/**
 * Runs `command`, and rejects unless it exits with code 0. `signal` interrupts it, and `isQuiet` discards its
 * standard output.
 */
export async function runCommand(command, args, { cwd = ROOT_DIRECTORY, env, isQuiet = false, signal }) {
  signal.throwIfAborted();
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: isQuiet ? ['ignore', 'ignore', 'inherit'] : 'inherit',
  });
  const interruptChild = () => child.kill('SIGINT');

  signal.addEventListener('abort', interruptChild);
  const [exitCode, signalName] = await once(child, 'exit');
  signal.removeEventListener('abort', interruptChild);

  signal.throwIfAborted();
  if (exitCode !== 0) throw new ScriptError(`${command} exited with ${exitCode ?? signalName}.`);
}
