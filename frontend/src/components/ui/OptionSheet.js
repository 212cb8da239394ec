import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/** A single choice among `options`, each `{ value, label, icon }`. A choice closes the sheet. */
export function OptionSheet({ options, selectedValue, onSelect, ...sheetProps }) {
  const styles = useStyles(createStyles);

  function selectOption(value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(({ value, label, icon }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => selectOption(value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              {icon && <Icon name={icon} color="secondary" />}
              <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
                {label}
              </AppText>
              {isSelected && <Icon name="checkmark-circle" size={22} color="goldIcon" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    option: {
      minHeight: size.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      padding: space.md,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.transparent,
    },
    selectedOption: { borderColor: colors.goldBorder, backgroundColor: colors.selected },
    label: { flex: 1 },
  });
