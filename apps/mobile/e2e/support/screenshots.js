import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const readList = (name, defaultValue) => (process.env[name] ?? defaultValue).split(',');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const VARIANTS = {
  light: { colorScheme: 'light', width: 390, height: 844, fontScale: 1 },
  dark: { colorScheme: 'dark', width: 390, height: 844, fontScale: 1 },
  narrow: { colorScheme: 'light', width: 320, height: 640, fontScale: 1 },
  large: { colorScheme: 'light', width: 320, height: 640, fontScale: 1.3 },
};
const VARIANT_NAMES = readList('SCREENSHOT_VARIANTS', 'light,dark,narrow,large');
const LANGUAGES = readList('SCREENSHOT_LANGUAGES', 'en');
const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Runs in the page. A browser has no system font size, so each text is scaled as a phone would. */
function applyFontScale(fontScale) {
  for (const element of document.querySelectorAll('[data-unscaled-font]')) {
    Object.assign(element.style, JSON.parse(element.dataset.unscaledFont));
    delete element.dataset.unscaledFont;
  }
  if (fontScale === 1) return;
  const texts = [...document.querySelectorAll('[dir="auto"], input, textarea')]
    .filter((element) => !element.closest('[data-testid="tab-bar"]'))
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => style.fontFamily.includes('Inter'))
    .map(({ element, style: { fontSize, lineHeight } }) => ({ element, fontSize, lineHeight }));
  for (const { element, fontSize, lineHeight } of texts) {
    const { style } = element;
    element.dataset.unscaledFont = JSON.stringify({
      fontSize: style.fontSize,
      lineHeight: style.lineHeight,
    });
    style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
  }
}

/** Runs in the page. Resolves when the document has not changed for several frames. */
async function waitForStableDocument() {
  const stableFrameCount = 8;
  const maxFrameCount = 180;
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => (unchangedFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frame = 0; frame < maxFrameCount && unchangedFrameCount < stableFrameCount; frame += 1) {
    await new Promise(requestAnimationFrame);
    unchangedFrameCount += 1;
  }
  observer.disconnect();
}

async function applyVariant(page, language, { colorScheme, width, height, fontScale }) {
  await page.evaluate(
    (code) => globalThis.toranI18n.changeLanguage(code).then(() => null),
    language,
  );
  await page.emulateMedia({ colorScheme });
  // The scale is lifted first, because a resize makes the app set new font sizes.
  await page.evaluate(applyFontScale, 1);
  await page.setViewportSize({ width, height });
  await page.evaluate(waitForStableDocument);
  await page.evaluate(applyFontScale, fontScale);
  await page.evaluate(waitForStableDocument);
}

async function scanAccessibility(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(AXE_TAGS)
    .setLegacyMode()
    .exclude('iframe')
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) =>
        `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)} ${failureSummary.slice(0, 240)}`,
    ),
  );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

/**
 * Writes `screenshots/<name>.<language>.<variant>.png` for each chosen language and variant, and
 * scans the light and dark ones with axe. The page is left in English, so that a test can go on.
 * @param {import('@playwright/test').Page} page
 * @param {string} name
 */
export async function captureScreenshots(page, name) {
  for (const language of LANGUAGES) {
    for (const variantName of VARIANT_NAMES) {
      await applyVariant(page, language, VARIANTS[variantName]);
      const fileName = `${name}.${language}.${variantName}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      const isScanned = language === 'en' && ['light', 'dark'].includes(variantName);
      if (isScanned && process.env.SCREENSHOT_AXE !== 'false') {
        await scanAccessibility(page, fileName);
      }
    }
  }
  await applyVariant(page, 'en', VARIANTS.light);
}
