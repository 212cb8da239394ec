import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../context/ThemeProvider';

const DIRECTIONAL_ICON_NAME = /back|forward|send|paper-plane|log-out|undo/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative Ionicons glyph. `color` is a colour token; `tone` takes precedence. */
export function Icon({ name, size = 20, color = 'heading', tone }) {
  const { colors, isRightToLeft } = useTheme();

  return (
    <Ionicons
      name={name}
      size={size}
      color={tone ? colors.tones[tone].text : colors[color]}
      style={isRightToLeft && DIRECTIONAL_ICON_NAME.test(name) && MIRRORED_STYLE}
      aria-hidden
    />
  );
}
