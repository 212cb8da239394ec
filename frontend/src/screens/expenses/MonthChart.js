import { isMonthInRange } from '@dwira/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Divider } from '../../components/ui/Divider';
import { Touchable } from '../../components/ui/Touchable';
import { useStyles } from '../../context/ThemeProvider';
import { useFormats } from '../../hooks/useFormats';
import { radius, space } from '../../theme/tokens';

const PLOT_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;

/** Twelve bars under a line that marks the highest total. A negative total has an empty bar. */
export function MonthChart({ monthTotals, monthRange, onOpenMonth }) {
  const styles = useStyles(createStyles);
  const { formatAmount, formatMoney, formatMonth } = useFormats();
  const maxCents = Math.max(0, ...monthTotals.map(({ totalCents }) => totalCents));

  function getBarStyle(totalCents) {
    if (totalCents <= 0) return styles.emptyBar;
    return { height: Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * totalCents) / maxCents) };
  }

  return (
    <View testID="month-chart">
      <View aria-hidden style={styles.scale}>
        <AppText variant="caption" color="muted">
          {formatAmount(maxCents)}
        </AppText>
      </View>
      <Divider />
      <View style={styles.columns}>
        {monthTotals.map(({ month, totalCents }) => {
          const isInRange = isMonthInRange(month, monthRange);
          const monthLabel = formatMonth(month);
          return (
            <Touchable
              key={month}
              aria-label={isInRange ? `${monthLabel}, ${formatMoney(totalCents)}` : monthLabel}
              isDisabled={!isInRange}
              onPress={() => onOpenMonth(month)}
              style={styles.column}
            >
              <View style={styles.plot}>
                <View style={[styles.bar, getBarStyle(totalCents)]} />
              </View>
              <AppText variant="caption" color="secondary" isCentered maxFontSizeMultiplier={1.4}>
                {formatMonth(month, 'monthNarrow')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scale: { alignItems: 'flex-start' },
    columns: { flexDirection: 'row' },
    column: { flex: 1, gap: space.xs },
    plot: { height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
    bar: { width: '68%', borderRadius: radius.small, backgroundColor: colors.primary },
    emptyBar: { height: MIN_BAR_HEIGHT, backgroundColor: colors.controlBorder },
  });
