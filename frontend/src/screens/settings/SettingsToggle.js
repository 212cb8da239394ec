import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStyles } from '../../context/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { SettingsRow } from './SettingsRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const THUMB_TRANSITION = { transitionProperty: 'marginStart', transitionDuration: '120ms' };

/** A row that is a switch as a whole, so that the entire row is its touch target. */
export function SettingsToggle({ isOn, onChange, ...rowProps }) {
  const styles = useStyles(createStyles);

  return (
    <SettingsRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View
            style={[styles.thumb, THUMB_TRANSITION, { marginStart: isOn ? THUMB_TRAVEL : 0 }]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + space.xxs * 2,
      padding: space.xxs,
      borderRadius: radius.pill,
      backgroundColor: colors.inputBorder,
    },
    activeTrack: { backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radius.pill,
      backgroundColor: colors.onNavy,
    },
  });
