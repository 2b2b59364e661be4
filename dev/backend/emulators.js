import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { PORT_OFFSET, PORTS } from '../ports';
import { PROJECT_ID } from '../project';
import { CACHE_DIRECTORY } from '../tools/paths';
import { ScriptError } from '../tools/processes';
import { buildEmulatorConfig } from './emulatorConfig';

const WORKING_DIRECTORY = path.join(CACHE_DIRECTORY, `emulators-${PORT_OFFSET}`);
const LOG_PATH = path.join(WORKING_DIRECTORY, 'emulators.log');

const CLI_ARGS = [
  'emulators:start',
  '--only=auth,firestore,functions',
  `--project=${PROJECT_ID}`,
  // This also runs every call in one process, instead of starting one per function and per concurrent call.
  `--inspect-functions=${PORTS.functionsInspector}`,
];
const CLI_ENV = {
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // The optimizing compiler and the concurrent garbage collector would compete with the tests for CPU.
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // A private configuration store holds neither the developer's login nor a telemetry opt-in.
  XDG_CONFIG_HOME: WORKING_DIRECTORY,
};

// The Auth emulator prints password reset links instead of e-mailing them.
const FORWARDED_LINE_PATTERN = /To reset the password|"severity":"ERROR"/;

function writeJson(relativePath, value) {
  const filePath = path.join(WORKING_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(value, null, 2));
}

function waitUntilReady(outputLines, signal) {
  return new Promise((resolve, reject) => {
    const rejectStartup = () => reject(new ScriptError(`The emulators failed to start. See ${LOG_PATH}`));
    outputLines.on('line', (line) => {
      if (line.includes('Failed to load function definition')) rejectStartup();
      if (line.includes('All emulators ready')) resolve();
    });
    outputLines.on('close', rejectStartup);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Starts the Auth, Firestore and Functions emulators, and resolves to a function that stops them. */
export async function startEmulators({ isLan, onNotice, signal }) {
  writeJson(
    'firebase.json',
    buildEmulatorConfig({ ports: PORTS, isLan, outputDirectory: WORKING_DIRECTORY }),
  );
  // The CLI skips its message-of-the-day request for 24 hours after `motd.fetched`.
  writeJson('configstore/firebase-tools.json', { motd: { fetched: Date.now() } });

  // Detached, so that Ctrl-C does not reach it twice: on a second SIGINT it exits and leaves Java running.
  const child = spawn('firebase', CLI_ARGS, {
    cwd: WORKING_DIRECTORY,
    env: { ...process.env, ...CLI_ENV },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const exitPromise = once(child, 'exit');

  const logStream = createWriteStream(LOG_PATH);
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });

  const outputLines = createInterface({ input: child.stdout });
  outputLines.on('line', (line) => {
    if (FORWARDED_LINE_PATTERN.test(line)) onNotice(line);
  });

  async function stopEmulators() {
    child.kill('SIGINT');
    await exitPromise;
  }

  try {
    await waitUntilReady(outputLines, signal);
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return stopEmulators;
}
