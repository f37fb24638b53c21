import { fontFamilies } from '../theme';

const SCRIPT_RANGES = {
  Devanagari: 'U+0900-097F',
  Bengali: 'U+0980-09FF',
  Gujarati: 'U+0A80-0AFF',
  Tamil: 'U+0B80-0BFF',
  Telugu: 'U+0C00-0C7F',
  Kannada: 'U+0C80-0CFF',
};
const JOINER_RANGE = 'U+200C-200D';

/**
 * Names each Indic script's font, as Android does. Chromium's own fallback loses the weight, and
 * on Linux may choose Grantha, which lacks Tamil's vowels.
 */
export function addIndicFontFaces() {
  for (const [weight, family] of Object.entries(fontFamilies)) {
    const style = ['semiBold', 'bold'].includes(weight) ? 'Bold' : 'Regular';
    for (const [script, range] of Object.entries(SCRIPT_RANGES)) {
      const source = `local("NotoSans${script}-${style}")`;
      document.fonts.add(
        new FontFace(family, source, { unicodeRange: `${range},${JOINER_RANGE}` }),
      );
    }
  }
}
