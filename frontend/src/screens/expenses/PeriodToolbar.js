import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeProvider';
import { size, space } from '../../theme/tokens';

/**
 * The strip under the header that holds a PeriodStepper. It is outside the content that a step
 * replaces, so the arrows keep their position and the screen reader's focus.
 */
export function PeriodToolbar({ children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.toolbar}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    toolbar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
    content: {
      width: '100%',
      maxWidth: size.maxContentWidth,
      alignSelf: 'center',
      paddingHorizontal: space.sm,
      paddingVertical: space.xs,
    },
  });
