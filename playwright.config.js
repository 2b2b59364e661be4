import { defineConfig } from '@playwright/test';

import { WEB_URL } from './dev/ports';
import { getLaunchOptions } from './dev/tools/chromium';

const screenshotProject = { testDir: 'e2e/screenshots', testMatch: '*.screens.js', timeout: 300_000 };

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  // The emulators answer their first requests slowly.
  expect: { timeout: 30_000 },
  use: {
    baseURL: WEB_URL,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Chromium treats a page that `restartApp` served as a public site, which needs permission to call loopback.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'e2e', testMatch: '*.spec.js', use: { canReusePages: true } },
    { name: 'households', testDir: 'e2e/households', testMatch: '*.household.js', timeout: 900_000 },
    { name: 'benchmark', testDir: 'bench/system', testMatch: 'screens.bench.js', timeout: 1_800_000 },
    { ...screenshotProject, name: 'screenshots', use: { deviceScaleFactor: 1.25 } },
    {
      ...screenshotProject,
      name: 'screenshots-narrow',
      grepInvert: /@regular-width-only/,
      metadata: { outputSubdirectory: 'narrow', isLightOnly: true },
      use: {
        deviceScaleFactor: 1.25,
        viewport: { width: 320, height: 693 },
        locale: 'fr-FR',
        hasLongContent: true,
      },
    },
  ],
  webServer: {
    command: 'node --import tsx dev/scripts/serveWebExport.js',
    url: `${WEB_URL}/blank.html`,
    // `npm run dev` serves the same entry on this port.
    reuseExistingServer: true,
    timeout: 600_000,
  },
});
