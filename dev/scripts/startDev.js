// Usage: startDev.js [--lan]
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { runWithBackend } from '../backend/backend';
import { PORTS, WEB_URL } from '../ports';
import { seedDemoCouple } from '../seed/seedDemoCouple';
import { runExpo } from '../tools/expo';
import { DEV_DIRECTORY } from '../tools/paths';
import { assertPortAvailable } from '../tools/prerequisites';
import { runScript } from '../tools/processes';

const POLL_INTERVAL_MS = 500;

const isLan = process.argv.includes('--lan');

async function waitForMetro(signal) {
  const requestStatus = () => fetch(`${WEB_URL}/status`).catch(() => null);
  while (!(await requestStatus())) await waitForTimeout(POLL_INTERVAL_MS, undefined, { signal });
}

function printInstructions({ alex, sam }) {
  const phoneInstruction = isLan ? 'scan the QR code with Expo Go' : 'run npm run dev:lan instead';
  console.log(`
Zeroward
  In a browser  ${WEB_URL} (a private window is the partner's phone)
  On a phone    ${phoneInstruction}
  Demo logins   ${alex.email} and ${sam.email}, password ${alex.password}
  New accounts  any address works; sign-in codes are printed here
  Stop          Ctrl-C, which also discards the data
`);
}

runScript(async (signal) => {
  await assertPortAvailable('web', PORTS.web);

  await runWithBackend({ isLan, onNotice: console.log, signal }, async () => {
    const couple = await seedDemoCouple();
    const expoArgs = ['start', isLan ? '--lan' : '--localhost', '--port', String(PORTS.web)];
    await Promise.all([
      runExpo(expoArgs, { cwd: DEV_DIRECTORY, isLan, signal }),
      waitForMetro(signal).then(() => printInstructions(couple)),
    ]);
  });
});
