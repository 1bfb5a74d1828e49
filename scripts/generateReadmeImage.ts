// Arranges five images from `npm run screenshots` as docs/screens.png.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const SCREENSHOT_NAMES = [
  'light/home-due',
  'light/library-added',
  'light/session-active-listening',
  'light/session-tap-wrong',
  'dark/progress-history',
];

const STYLE_SHEET = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 36px; background: #DCE3DF }
  img { width: 300px; border-radius: 30px; box-shadow: 0 8px 24px #082E2926 }`;

async function generateReadmeImage() {
  const images = SCREENSHOT_NAMES.map(
    (name) => `<img src="data:image/png;base64,${readFileSync(`screenshots/${name}.png`, 'base64')}">`,
  );
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ deviceScaleFactor: 1.5 });
  await page.setContent(`<!doctype html><style>${STYLE_SHEET}</style>${images.join('')}`);
  await page.locator('body').screenshot({ path: 'docs/screens.png' });
  await browser.close();
}

void generateReadmeImage();
