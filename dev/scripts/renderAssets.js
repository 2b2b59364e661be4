// Renders the icons and the splash image in assets/ from assets/logo.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getLaunchOptions } from '../tools/chromium';
import { ROOT_DIRECTORY } from '../tools/paths';
import { runScript } from '../tools/processes';

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
const BASE_CSS = 'body { margin: 0 } svg { display: block } #mark { transform-origin: center }';
const NO_BACKGROUND_CSS = '#background { display: none }';

const ASSETS = [
  { fileName: 'icon.png', size: 1024, css: '' },
  { fileName: 'splash-icon.png', size: 1024, css: NO_BACKGROUND_CSS },
  // A launcher shows only the central two thirds of an adaptive icon.
  { fileName: 'adaptive-icon-foreground.png', size: 1024, css: `${NO_BACKGROUND_CSS} #mark { scale: 0.68 }` },
  { fileName: 'adaptive-icon-background.png', size: 1024, css: '#mark { display: none }' },
  {
    fileName: 'notification-icon.png',
    size: 96,
    css: `${NO_BACKGROUND_CSS} #mark { scale: 1.4 } path { fill: white }`,
  },
];

runScript(async () => {
  const logoSvg = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const { fileName, size, css } of ASSETS) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`<style>${BASE_CSS} ${css}</style>${logoSvg}`);
      await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
});
