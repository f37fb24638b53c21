// Draws the app icon, splash and notification art from the garland, and renders it with Chromium.
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { launchOptions } = require('../playwright.config').use;
const { buildGarlandShapes, SWAG_WIDTH } = require('../theme/garland');
const { lightPalette } = require('../theme/palettes');

const { hero: BACKGROUND_COLOR, onHero: MARK_COLOR } = lightPalette.colors;

/** Two swags of garland over a doorway, centred on the origin. `color` makes it one colour. */
function drawMark(color) {
  const { flowers, leaves } = buildGarlandShapes(2);
  const garland = [
    ...leaves.map(({ d, fill }) => `<path d="${d}" fill="${color ?? fill}"/>`),
    ...flowers.map(
      ({ cx, cy, r, fill }) =>
        `<circle cx="${cx}" cy="${cy}" r="${r * 1.2}" fill="${color ?? fill}"/>`,
    ),
  ];
  return `<g transform="translate(${-SWAG_WIDTH} -60)">${garland.join('')}</g>
    <path fill="${MARK_COLOR}" fill-rule="evenodd" d="M-42 62 V28 C-42 4 -14 2 0 -12 C14 2 42 4 42 28 V62 H26 V30
      C26 16 10 16 0 8 C-10 16 -26 16 -26 30 V62 Z"/>`;
}

/** `extent` is the side of the canvas in the mark's units: larger leaves more margin. */
const IMAGES = [
  { fileName: 'icon.png', sizePx: 1024, extent: 184, background: BACKGROUND_COLOR },
  { fileName: 'adaptive-icon.png', sizePx: 1024, extent: 300 },
  { fileName: 'monochrome-icon.png', sizePx: 1024, extent: 300, color: MARK_COLOR },
  { fileName: 'splash-icon.png', sizePx: 1024, extent: 250 },
  { fileName: 'notification-icon.png', sizePx: 96, extent: 150, color: MARK_COLOR },
];

async function generateIcons() {
  const browser = await chromium.launch(launchOptions);
  for (const { fileName, sizePx, extent, background = 'none', color } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`<body style="margin: 0; background: ${background}">
      <svg style="display: block" viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}">${drawMark(color)}</svg>`);
    await page.screenshot({
      path: path.resolve(__dirname, '../assets', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

generateIcons();
