import { darkColors, lightColors } from '../theme/tokens';

/** The relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((name) => [foreground, name]));
}

const TEXT_PAIRS = [
  ...listColorPairs(
    ['heading', 'body', 'secondary', 'muted', 'primary'],
    ['page', 'card', 'inset', 'selected'],
  ),
  ...listColorPairs(['onNavy', 'onNavyMuted'], ['header', 'summary']),
  ['onPrimary', 'primary'],
  ['onGold', 'gold'],
  ['onNavy', 'countBadge'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (themeName, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(colors.tones))('%s text has a contrast of 4.5', (name, tone) => {
    const ratios = [tone.fill, colors.card, colors.page].map((background) =>
      getContrastRatio(tone.text, background),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['goldIcon', 'inputBorder'])('%s on a card has a contrast of 3', (name) => {
    expect(getContrastRatio(colors[name], colors.card)).toBeGreaterThanOrEqual(3);
  });
});
