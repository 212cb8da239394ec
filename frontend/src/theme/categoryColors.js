const COLORS_BY_CATEGORY_KEY = new Map([
  ['security', { light: '#1E3A68', dark: '#4C74D9' }],
  ['cleaning', { light: '#D4AF37', dark: '#E3BE45' }],
  ['elevator', { light: '#0F8B8A', dark: '#1A9E9A' }],
  ['electricity', { light: '#D9692F', dark: '#F0803C' }],
  ['water', { light: '#2F6FE0', dark: '#63B8FF' }],
  ['garden', { light: '#6BAE3E', dark: '#6CC24F' }],
  ['pool', { light: '#5CC8EB', dark: '#8FF0E6' }],
  ['repairs', { light: '#7A4A21', dark: '#A06A3A' }],
  ['major_works', { light: '#B91C3C', dark: '#E5405E' }],
  ['insurance', { light: '#E684B4', dark: '#F7A8CE' }],
  ['management', { light: '#7B3FB0', dark: '#B07AEE' }],
  ['administration_fees', { light: '#8B97AB', dark: '#8B97AB' }],
]);

const OTHER_CATEGORY_COLORS = [
  { light: '#1F6B3A', dark: '#2F8049' },
  { light: '#C73AA6', dark: '#CC45B0' },
  { light: '#A79BF5', dark: '#D5D0FF' },
  { light: '#8A8420', dark: '#9C9A2A' },
  { light: '#5FD6A8', dark: '#C6F28B' },
  { light: '#5B6472', dark: '#66708A' },
];

function hashText(text) {
  return [...text].reduce((hash, character) => (hash * 31 + character.codePointAt(0)) >>> 0, 0);
}

/** Returns the chart colour of `categoryKey`. It depends on no other category, so it is stable. */
export function getCategoryColor(categoryKey, isDark) {
  const colors =
    COLORS_BY_CATEGORY_KEY.get(categoryKey) ??
    OTHER_CATEGORY_COLORS[hashText(categoryKey) % OTHER_CATEGORY_COLORS.length];
  return isDark ? colors.dark : colors.light;
}
