import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';

const require = createRequire(import.meta.url);

function loadFont(fontPath) {
  return parseFont(readFileSync(require.resolve(`@expo-google-fonts/${fontPath}.ttf`)));
}

/** Parsed once per process: decoding the shaping tables costs more than drawing a receipt. */
export const FONTS = {
  latin: {
    regular: loadFont('ibm-plex-sans/400Regular/IBMPlexSans_400Regular'),
    semiBold: loadFont('ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold'),
  },
  arabic: {
    regular: loadFont('ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular'),
    semiBold: loadFont('ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold'),
  },
};

/** Returns the key of FONTS that has a glyph for `character`. The latin family covers Cyrillic. */
export function findFontFamily(character) {
  const codePoint = character.codePointAt(0);
  return Object.keys(FONTS).find((family) => FONTS[family].regular.hasGlyphForCodePoint(codePoint));
}
