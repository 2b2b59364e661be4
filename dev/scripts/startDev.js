// Usage: startDev.js [--lan]
import { runWithBackend } from '../backend/backend';
import { LOOPBACK_HOST, PORTS } from '../ports';
import { seedDemoCouple } from '../seed/seedDemoCouple';
import { runExpo } from '../tools/expo';
import { DEV_DIRECTORY } from '../tools/paths';
import { assertPortAvailable } from '../tools/prerequisites';
import { runScript } from '../tools/processes';

const isLan = process.argv.includes('--lan');

function printInstructions({ alex, sam }) {
  const phoneInstruction = isLan ? 'scan the QR code below with Expo Go' : 'run npm run dev:lan instead';
  console.log(`
Zeroward
  In a browser  http://${LOOPBACK_HOST}:${PORTS.web} (a private window is the partner's phone)
  On a phone    ${phoneInstruction}
  Demo logins   ${alex.email} and ${sam.email}, password ${alex.password}
  New accounts  any address works; sign-in codes are printed here
  Stop          Ctrl-C, which also discards the data
`);
}

runScript(async (signal) => {
  await assertPortAvailable('web', PORTS.web);

  await runWithBackend({ isLan, onNotice: console.log, signal }, async () => {
    printInstructions(await seedDemoCouple());
    const hostFlag = isLan ? '--lan' : '--localhost';
    await runExpo(['start', hostFlag, '--port', String(PORTS.web)], { cwd: DEV_DIRECTORY, isLan, signal });
  });
});
