// Lengths are in points.

export const COLORS = {
  navy: '#0A1628',
  gold: '#D4AF37',
  goldTint: '#FBF7EA',
  white: '#FFFFFF',
  body: '#1E293B',
  secondary: '#4B5563',
  border: '#D9DEE5',
  inset: '#F1F5F9',
};

const A4_WIDTH = 595.28;
const A4_HEIGHT = 841.89;
const MARGIN = 44;

export const PAGE = {
  width: A4_WIDTH,
  margin: MARGIN,
  contentWidth: A4_WIDTH - 2 * MARGIN,
  contentTop: 72,
  contentBottom: A4_HEIGHT - 62,
  footerTop: A4_HEIGHT - 50,
};

export const CELL_PADDING = 8;

/** Line height as a multiple of the font size. Arabic has taller ascenders and descenders. */
export const LINE_HEIGHT_RATIOS = { ltr: 1.42, rtl: 1.6 };

export const TEXT_STYLES = {
  banner: { size: 19, weight: 'semiBold', color: COLORS.white },
  figure: { size: 18, weight: 'semiBold', color: COLORS.navy },
  heading: { size: 12, weight: 'semiBold', color: COLORS.navy },
  strong: { size: 9.5, weight: 'semiBold', color: COLORS.navy },
  body: { size: 9.5, weight: 'regular', color: COLORS.body },
  columnTitle: { size: 8.5, weight: 'semiBold', color: COLORS.white },
  caption: { size: 8.5, weight: 'regular', color: COLORS.secondary },
};
