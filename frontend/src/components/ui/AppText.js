import { Text } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';

const HEADING_VARIANTS = ['bodyStrong', 'section', 'title', 'headline', 'amount'];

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
          writingDirection: isRightToLeft ? 'rtl' : 'ltr',
        },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
