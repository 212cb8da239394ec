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

function listFamilyEntries(family) {
  const font = FONTS[family].regular;
  return font.characterSet
    .filter((codePoint) => font.hasGlyphForCodePoint(codePoint))
    .map((codePoint) => [String.fromCodePoint(codePoint), family]);
}

// The latin entries come last, so they replace the Latin glyphs of the arabic family.
const FAMILY_BY_CHARACTER = new Map(['arabic', 'latin'].flatMap(listFamilyEntries));

/** Returns the key of FONTS that has a glyph for `character`. The latin family covers Cyrillic. */
export function findFontFamily(character) {
  return FAMILY_BY_CHARACTER.get(character);
}
