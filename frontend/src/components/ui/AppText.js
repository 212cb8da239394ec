import { PixelRatio, Platform, Text } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';

const HEADING_VARIANTS = ['bodyStrong', 'section', 'title', 'headline', 'amount'];

/** Android applies `maxFontSizeMultiplier` to the font size and not to the line height. */
function getLineHeight({ lineHeight }, maxFontSizeMultiplier) {
  if (Platform.OS !== 'android' || !maxFontSizeMultiplier) return lineHeight;
  return lineHeight * Math.min(1, maxFontSizeMultiplier / PixelRatio.getFontScale());
}

/**
 * `variant` is a key of the typography. `color` is a colour token; `tone` takes precedence.
 * `isFreeText` marks text that a person typed, whose direction can differ from the app's.
 */
export function AppText({
  variant = 'body',
  color,
  tone,
  isCentered,
  isFreeText,
  style,
  ...textProps
}) {
  const { colors, typography, isRightToLeft } = useTheme();
  const defaultColor = HEADING_VARIANTS.includes(variant) ? 'heading' : 'body';
  const appDirection = isRightToLeft ? 'rtl' : 'ltr';

  return (
    <Text
      style={[
        typography[variant],
        {
          color: tone ? colors.tones[tone].text : colors[color ?? defaultColor],
          lineHeight: getLineHeight(typography[variant], textProps.maxFontSizeMultiplier),
          // React Native mirrors "left" in a right-to-left layout.
          textAlign: isCentered ? 'center' : 'left',
          writingDirection: isFreeText ? 'auto' : appDirection,
        },
        style,
      ]}
      {...textProps}
    />
  );
}
