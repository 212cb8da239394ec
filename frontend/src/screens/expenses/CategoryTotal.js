import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { useTheme } from '../../context/ThemeProvider';
import { useFormats } from '../../hooks/useFormats';
import { getCategoryColor } from '../../theme/categoryColors';
import { radius, space } from '../../theme/tokens';

const MIN_RATIO = 0.01;

/** One line of a legend: the colour, label, percentage and total of a category. */
export function CategoryTotal({ categoryTotal: { key, ratio, totalCents }, label }) {
  const { isDark } = useTheme();
  const { formatAmount, formatPercent } = useFormats();

  return (
    <View style={styles.line}>
      <View style={styles.category}>
        <View style={[styles.swatch, { backgroundColor: getCategoryColor(key, isDark) }]} />
        <AppText style={styles.label}>{label}</AppText>
      </View>
      <View style={styles.figures}>
        {ratio > 0 && (
          <AppText variant="secondary" color="muted">
            {ratio < MIN_RATIO ? `<${formatPercent(MIN_RATIO)}` : formatPercent(ratio)}
          </AppText>
        )}
        <View style={styles.amount}>
          <AppText variant="bodyStrong">{formatAmount(totalCents)}</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  category: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  swatch: { width: 12, height: 12, borderRadius: radius.small },
  label: { flexShrink: 1 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  amount: { minWidth: 84, alignItems: 'flex-end' },
});
