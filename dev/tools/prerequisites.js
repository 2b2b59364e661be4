import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { LOOPBACK_HOST } from '../ports';
import { ScriptError } from './processes';

// The headless shell comes first: it opens a browser context in less than half the time.
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(command, env) {
  const directories = env.PATH.split(path.delimiter);
  return directories.map((directory) => path.join(directory, command)).find(existsSync);
}

export function assertEmulatorsInstalled(env = process.env) {
  if (!findExecutable('firebase', env)) {
    throw new ScriptError(
      'The Firebase CLI is not on PATH. Install it: npm install --global firebase-tools@14',
    );
  }
  if (!findExecutable('java', env)) {
    throw new ScriptError('java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

export function findChromium(env = process.env) {
  const candidatePaths = env.CHROMIUM_PATH
    ? [env.CHROMIUM_PATH]
    : CHROMIUM_COMMANDS.flatMap((command) => findExecutable(command, env) ?? []);
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new ScriptError('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export async function assertPortAvailable(name, port) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new ScriptError(
      `Port ${port} (${name}) is in use. Stop the process that holds it, ` +
        'or shift every port with ZEROWARD_PORT_OFFSET, for example ZEROWARD_PORT_OFFSET=10.',
    );
  }
  await once(server.close(), 'close');
}
