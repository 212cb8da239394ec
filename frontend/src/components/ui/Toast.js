import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../context/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { Notice } from './Notice';

/** The view of useToast. It covers the header, clear of the keyboard and the tab bar. */
export function Toast({ message, tone }) {
  const styles = useStyles(createStyles);
  const top = useSafeAreaInsets().top + space.sm;

  return (
    <Animated.View entering={FadeInUp.duration(200)} style={[styles.toast, { top }]}>
      <Notice tone={tone} message={message} />
    </Animated.View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      start: space.lg,
      end: space.lg,
      borderRadius: radius.card,
      boxShadow: `0 4px 16px ${colors.scrim}`,
      pointerEvents: 'none',
    },
  });
