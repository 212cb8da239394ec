import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { radius, size } from '../../theme/tokens';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'neutral', isLarge }) {
  const backgroundColor = useTheme().colors.tones[tone].fill;

  return (
    <View style={[styles.tile, isLarge && styles.largeTile, { backgroundColor }]}>
      <Icon name={icon} size={isLarge ? 30 : 20} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  largeTile: { width: 64, height: 64, borderRadius: radius.summary },
});
