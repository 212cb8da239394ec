import { PixelRatio, Platform, Text } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';

const HEADING_VARIANTS = ['bodyStrong', 'section', 'title', 'headline', 'amount'];

/** Android applies `maxFontSizeMultiplier` to the font size and not to the line height. */
function getLineHeight({ lineHeight }, maxFontSizeMultiplier) {
  if (Platform.OS !== 'android' || !maxFontSizeMultiplier) return lineHeight;
  return lineHeight * Math.min(1, maxFontSizeMultiplier / PixelRatio.getFontScale());
}

/** `variant` is a key of the typography. `color` is a colour token; `tone` takes precedence. */
export function AppText({ variant = 'body', color, tone, isCentered, style, ...textProps }) {
  const { colors, typography, isRightToLeft } = useTheme();
  const defaultColor = HEADING_VARIANTS.includes(variant) ? 'heading' : 'body';

  return (
    <Text
      style={[
        typography[variant],
        {
          color: tone ? colors.tones[tone].text : colors[color ?? defaultColor],
          lineHeight: getLineHeight(typography[variant], textProps.maxFontSizeMultiplier),
          // React Native mirrors "left" in a right-to-left layout.
          textAlign: isCentered ? 'center' : 'left',
          writingDirection: isRightToLeft ? 'rtl' : 'ltr',
        },
        style,
      ]}
      {...textProps}
    />
  );
}
