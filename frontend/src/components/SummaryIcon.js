import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeProvider';
import { radius, size } from '../theme/tokens';
import { Icon } from './ui/Icon';

/** The icon `name` in a gold circle, centred at the top of a summary card. */
export function SummaryIcon({ name }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.circle}>
      <Icon name={name} size={28} color="onGold" />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    circle: {
      width: size.control,
      height: size.control,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.gold,
    },
  });
