import { ScrollView, StyleSheet } from 'react-native';
import { useStyles } from '../../context/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A single choice among `options`, each `{ value, label }`. It scrolls past the page gutter. */
export function FilterChips({ options, selectedValue, onSelect }) {
  const styles = useStyles(createStyles);

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'onGold' : 'body'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scrollView: { flexGrow: 0, marginHorizontal: -space.lg },
    chips: { gap: space.sm, paddingHorizontal: space.lg },
    chip: {
      minHeight: size.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: space.lg,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selectedChip: { borderColor: colors.gold, backgroundColor: colors.gold },
  });
