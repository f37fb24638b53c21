import { fontFamilies } from '../theme';

const TAMIL_RANGE = 'U+0B80-0BFF';

/** Names Tamil's font, because Chromium on Linux may fall back to Grantha, which lacks its vowels. */
export function addTamilFontFaces() {
  for (const [weight, family] of Object.entries(fontFamilies)) {
    const style = ['semiBold', 'bold'].includes(weight) ? 'Bold' : 'Regular';
    const source = `local("NotoSansTamil-${style}")`;
    document.fonts.add(new FontFace(family, source, { unicodeRange: TAMIL_RANGE }));
  }
}
