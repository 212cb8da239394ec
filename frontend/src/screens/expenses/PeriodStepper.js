import { getYearOfDate } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveText } from '../../components/ui/LiveText';
import { IconButton } from '../../components/ui/IconButton';

/** Previous and next arrows around `children`. `onStep` receives -1 or 1. */
export function PeriodStepper({ previousLabel, nextLabel, isFirst, isLast, onStep, children }) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        isDisabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <View style={styles.period}>{children}</View>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        isDisabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

/** Steps through the years of `monthRange`. */
export function YearStepper({ year, monthRange, onChange }) {
  const { t } = useTranslation();

  return (
    <PeriodStepper
      previousLabel={t('expenses.previousYear')}
      nextLabel={t('expenses.nextYear')}
      isFirst={year <= getYearOfDate(monthRange.firstMonth)}
      isLast={year >= getYearOfDate(monthRange.lastMonth)}
      onStep={(step) => onChange(year + step)}
    >
      <LiveText role="heading" variant="section" isCentered>
        {year}
      </LiveText>
    </PeriodStepper>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  period: { flex: 1 },
});
