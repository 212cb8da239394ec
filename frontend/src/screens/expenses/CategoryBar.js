import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { useFormats } from '../../hooks/useFormats';
import { getCategoryColor } from '../../theme/categoryColors';
import { radius, space } from '../../theme/tokens';

/** One segment per category with a positive total. `selectedKey` dims the other segments. */
export function CategoryBar({ categoryTotals, selectedKey, getLabel }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { formatPercent } = useFormats();
  const segments = categoryTotals.filter(({ ratio }) => ratio > 0);
  if (segments.length === 0) return null;

  const shares = segments
    .map(({ key, ratio }) => `${getLabel(key)} ${formatPercent(ratio)}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('expenses.categoryChart', { shares })}
      style={styles.bar}
    >
      {segments.map(({ key, ratio }) => (
        <View
          key={key}
          style={[
            styles.segment,
            { flexGrow: ratio, backgroundColor: getCategoryColor(key, isDark) },
            selectedKey !== null && key !== selectedKey && styles.dimmedSegment,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 14,
    flexDirection: 'row',
    gap: space.xxs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  segment: { flexBasis: 3 },
  dimmedSegment: { opacity: 0.25 },
});
