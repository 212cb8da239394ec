export const FONT_ASSETS = {
  'IBMPlexSans-Regular': require('../../assets/fonts/IBMPlexSans-Regular.ttf'),
  'IBMPlexSans-SemiBold': require('../../assets/fonts/IBMPlexSans-SemiBold.ttf'),
  'IBMPlexSans-Bold': require('../../assets/fonts/IBMPlexSans-Bold.ttf'),
  'IBMPlexSansArabic-Regular': require('../../assets/fonts/IBMPlexSansArabic-Regular.ttf'),
  'IBMPlexSansArabic-SemiBold': require('../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf'),
  'IBMPlexSansArabic-Bold': require('../../assets/fonts/IBMPlexSansArabic-Bold.ttf'),
};

const TEXT_VARIANTS = {
  tabLabel: { fontSize: 11, weight: 'Regular' },
  tabLabelStrong: { fontSize: 11, weight: 'SemiBold' },
  caption: { fontSize: 12, weight: 'Regular' },
  captionStrong: { fontSize: 12, weight: 'SemiBold' },
  secondary: { fontSize: 13, weight: 'Regular' },
  secondaryStrong: { fontSize: 13, weight: 'SemiBold' },
  body: { fontSize: 15, weight: 'Regular' },
  bodyStrong: { fontSize: 15, weight: 'SemiBold' },
  section: { fontSize: 17, weight: 'Bold' },
  title: { fontSize: 19, weight: 'Bold' },
  headline: { fontSize: 24, weight: 'Bold' },
  amount: { fontSize: 32, weight: 'Bold' },
};

/** Returns the text style of each variant. Arabic has its own family and a taller line. */
export function createTypography(locale) {
  const isArabic = locale === 'ar';
  const family = isArabic ? 'IBMPlexSansArabic' : 'IBMPlexSans';
  const lineHeightRatio = isArabic ? 1.55 : 1.35;
  return Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([variant, { fontSize, weight }]) => [
      variant,
      {
        fontFamily: `${family}-${weight}`,
        fontSize,
        lineHeight: Math.round(fontSize * lineHeightRatio),
      },
    ]),
  );
}
