import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { AppText } from './AppText';

export function Badge({ label, tone }) {
  const { fill, border } = useTheme().colors.tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: border }]}>
      <AppText variant="captionStrong" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
