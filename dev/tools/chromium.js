import { LOOPBACK_HOST } from '../ports';
import { findChromium } from './prerequisites';

/** Playwright's launch options for the installed Chromium, which is left able to reach only loopback. */
export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      // A proxy would resolve host names itself, past the rule above.
      '--no-proxy-server',
      '--disable-gpu',
      '--disable-quic',
      // Hinting changes glyph widths, so text would wrap differently from a phone.
      '--font-render-hinting=none',
    ],
  };
}
