import { addMonthsToMonth } from '@dwira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LiveText } from '../../components/ui/LiveText';
import { Icon } from '../../components/ui/Icon';
import { Sheet } from '../../components/ui/Sheet';
import { Touchable } from '../../components/ui/Touchable';
import { useFormats } from '../../hooks/useFormats';
import { size, space } from '../../theme/tokens';
import { MonthPicker } from './MonthPicker';
import { PeriodStepper } from './PeriodStepper';

/** Steps through the months of `monthRange`. A tap on the month opens the picker. */
export function MonthStepper({ month, monthRange, onChange }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormats();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectMonth(selectedMonth) {
    setIsPickerVisible(false);
    onChange(selectedMonth);
  }

  return (
    <>
      <PeriodStepper
        previousLabel={t('expenses.previousMonth')}
        nextLabel={t('expenses.nextMonth')}
        isFirst={month === monthRange.firstMonth}
        isLast={month === monthRange.lastMonth}
        onStep={(step) => onChange(addMonthsToMonth(month, step))}
      >
        <Touchable
          testID="month-button"
          aria-label={t('expenses.chooseMonth', { month: formatMonth(month) })}
          onPress={() => setIsPickerVisible(true)}
          style={styles.monthButton}
        >
          <Icon name="calendar-outline" size={18} color="goldIcon" />
          <LiveText variant="bodyStrong" isCentered style={styles.monthLabel}>
            {formatMonth(month)}
          </LiveText>
          <Icon name="chevron-down" size={14} color="muted" />
        </Touchable>
      </PeriodStepper>
      <Sheet isVisible={isPickerVisible} onClose={() => setIsPickerVisible(false)}>
        <MonthPicker selectedMonth={month} monthRange={monthRange} onSelect={selectMonth} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  monthButton: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  monthLabel: { flexShrink: 1 },
});
