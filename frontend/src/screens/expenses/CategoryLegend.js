import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/ui/TextButton';
import { Touchable } from '../../components/ui/Touchable';
import { useStyles } from '../../context/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { CategoryTotal } from './CategoryTotal';

/** A longer legend starts collapsed, so that the list that it filters stays in view. */
const COLLAPSED_ROW_COUNT = 4;

/** A tap on a category calls `onSelect` with its key, or with null when it is `selectedKey`. */
export function CategoryLegend({ categoryTotals, selectedKey, getLabel, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = categoryTotals.length > COLLAPSED_ROW_COUNT + 1;
  const visibleTotals = categoryTotals.filter(
    ({ key }, index) =>
      !isCollapsible || isExpanded || index < COLLAPSED_ROW_COUNT || key === selectedKey,
  );

  return (
    <View testID="category-legend" style={styles.legend}>
      {visibleTotals.map((categoryTotal) => {
        const isSelected = categoryTotal.key === selectedKey;
        return (
          <Touchable
            key={categoryTotal.key}
            role="checkbox"
            aria-checked={isSelected}
            accessibilityHint={t('expenses.filterHint')}
            onPress={() => onSelect(isSelected ? null : categoryTotal.key)}
            style={[styles.row, isSelected && styles.selectedRow]}
          >
            <CategoryTotal categoryTotal={categoryTotal} label={getLabel(categoryTotal.key)} />
          </Touchable>
        );
      })}
      {isCollapsible && (
        <TextButton
          label={
            isExpanded
              ? t('expenses.fewerCategories')
              : t('expenses.allCategories', { total: categoryTotals.length })
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    legend: { marginHorizontal: -space.sm },
    row: {
      minHeight: size.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: space.sm,
      paddingVertical: space.xxs,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.transparent,
    },
    selectedRow: { borderColor: colors.goldBorder, backgroundColor: colors.selected },
    expandButton: { alignItems: 'center' },
  });
