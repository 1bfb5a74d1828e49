// Draws the app icon, the splash image and the lock-screen artwork into assets/images.
import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const FOREST = '#082E29';
const TEAL = '#2F8573';
const LIME = '#C8F169';
const BAR_HEIGHTS = [8, 18, 28, 14, 22, 9];

/** All shapes are drawn around the origin of a 100 by 100 view box. */
function drawBars(color: string): string {
  return BAR_HEIGHTS.map(
    (height, index) =>
      `<rect x="${index * 7.4 - 20.5}" y="${-height / 2}" width="4" height="${height}" rx="2" fill="${color}"/>`,
  ).join('');
}

function drawCards(colors: { back: string; front: string; gap: string }): string {
  const card = 'x="-32" y="-22" width="64" height="44" rx="9"';
  return `
    <rect ${card} fill="${colors.back}" transform="translate(5 -9) rotate(9) scale(0.92)"/>
    <g transform="translate(-3 7) rotate(-6)">
      <rect ${card} fill="${colors.front}" stroke="${colors.gap}" stroke-width="4" paint-order="stroke"/>
      ${drawBars(colors.gap)}
    </g>`;
}

const fillCanvas = (attributes: string) => `<rect x="-50" y="-50" width="100" height="100" ${attributes}/>`;

/** Android crops an adaptive icon to as little as the central 61% of its width. */
const fitSafeZone = (shapes: string) => `<g transform="scale(0.66)">${shapes}</g>`;

const COLOR_MARK = drawCards({ back: TEAL, front: LIME, gap: FOREST });
const MONOCHROME_MARK = `
  <mask id="cards">${drawCards({ back: 'white', front: 'white', gap: 'black' })}</mask>
  ${fillCanvas('fill="white" mask="url(#cards)"')}`;
const ICON = fillCanvas(`fill="${FOREST}"`) + COLOR_MARK;

const IMAGES = [
  { name: 'icon', size: 1024, shapes: ICON },
  { name: 'lock-screen-artwork', size: 512, shapes: ICON },
  { name: 'splash-icon', size: 1024, shapes: `<g transform="scale(1.2)">${COLOR_MARK}</g>` },
  { name: 'adaptive-icon', size: 1024, shapes: fitSafeZone(COLOR_MARK) },
  { name: 'monochrome-icon', size: 1024, shapes: fitSafeZone(MONOCHROME_MARK) },
  { name: 'notification-icon', size: 96, shapes: `<g transform="scale(2.2)">${drawBars('white')}</g>` },
];

async function generateImages() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, shapes } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="-50 -50 100 100" style="display: block">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateImages();
