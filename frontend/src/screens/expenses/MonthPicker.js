import { getYearOfDate, isMonthInRange, listMonthsOfYear } from '@dwira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Touchable } from '../../components/ui/Touchable';
import { useStyles } from '../../context/ThemeProvider';
import { useFormats } from '../../hooks/useFormats';
import { radius, size, space } from '../../theme/tokens';
import { YearStepper } from './PeriodStepper';

/** The year and month grid. A month outside `monthRange` is disabled. */
export function MonthPicker({ selectedMonth, monthRange, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatMonth } = useFormats();
  const [year, setYear] = useState(getYearOfDate(selectedMonth));

  return (
    <>
      <YearStepper year={year} monthRange={monthRange} onChange={setYear} />
      <View role="radiogroup" style={styles.grid}>
        {listMonthsOfYear(year).map((month) => {
          const isSelected = month === selectedMonth;
          return (
            <View key={month} style={styles.cell}>
              <Touchable
                role="radio"
                aria-label={formatMonth(month)}
                aria-checked={isSelected}
                isDisabled={!isMonthInRange(month, monthRange)}
                onPress={() => onSelect(month)}
                style={[styles.option, isSelected && styles.selectedOption]}
              >
                <AppText
                  variant={isSelected ? 'bodyStrong' : 'body'}
                  color={isSelected ? 'onPrimary' : 'body'}
                  isCentered
                >
                  {formatMonth(month, 'month')}
                </AppText>
              </Touchable>
            </View>
          );
        })}
      </View>
      <Button
        variant="secondary"
        label={t('expenses.thisMonth')}
        onPress={() => onSelect(monthRange.lastMonth)}
      />
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
    // Three cells fill a row, and fewer when large text widens them.
    cell: { flexGrow: 1, minWidth: '33.3%', padding: space.xs },
    option: {
      minHeight: size.control,
      justifyContent: 'center',
      padding: space.xs,
      borderRadius: radius.control,
      backgroundColor: colors.inset,
    },
    selectedOption: { backgroundColor: colors.primary },
  });
