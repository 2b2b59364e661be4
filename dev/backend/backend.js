import { PORTS } from '../ports';
import { PROJECT_ID } from '../project';
import { assertEmulatorsInstalled, assertPortAvailable } from '../tools/prerequisites';
import { startEmulators } from './emulators';
import { fetchInbox } from './inbox';
import { startMailServer } from './mailServer';

/** The inbox starts last, so its answer means that the emulators are ready too. */
async function isBackendRunning() {
  const inbox = await fetchInbox().catch(() => null);
  return inbox?.projectId === PROJECT_ID;
}

/**
 * Starts the emulators and the mail server, awaits `task()`, and stops them.
 * `onNotice` receives sign-in codes, password reset links and function errors as lines of text.
 */
export async function runWithBackend({ isLan = false, onNotice = () => {}, signal }, task) {
  assertEmulatorsInstalled();
  for (const [name, port] of Object.entries(PORTS)) {
    if (name !== 'web') await assertPortAvailable(name, port);
  }

  console.log('Starting the Firebase emulators...');
  const stopEmulators = await startEmulators({ isLan, onNotice, signal });
  try {
    const stopMailServer = await startMailServer({ onNotice });
    await task().finally(stopMailServer);
  } finally {
    await stopEmulators();
  }
}

/** Awaits `task()` on the backend that is already running, or else on one that it starts and stops. */
export async function runWithSharedBackend(signal, task) {
  if (await isBackendRunning()) await task();
  else await runWithBackend({ signal }, task);
}
