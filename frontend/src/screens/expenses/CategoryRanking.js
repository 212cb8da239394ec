import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { useStyles, useTheme } from '../../context/ThemeProvider';
import { getCategoryColor } from '../../theme/categoryColors';
import { radius, space } from '../../theme/tokens';
import { CategoryTotal } from './CategoryTotal';

/** Each category over a bar of its part of the total, largest first. */
export function CategoryRanking({ categoryTotals, getLabel }) {
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();

  return (
    <Card style={styles.card}>
      {categoryTotals.map((categoryTotal) => {
        const { key, ratio } = categoryTotal;
        const backgroundColor = getCategoryColor(key, isDark);
        return (
          <View key={key} accessible testID="ranked-category" style={styles.row}>
            <CategoryTotal categoryTotal={categoryTotal} label={getLabel(key)} />
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${ratio * 100}%`, backgroundColor }]} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { gap: space.lg },
    row: { gap: space.xs },
    track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.skeleton },
    bar: { height: 6, borderRadius: radius.pill },
  });
