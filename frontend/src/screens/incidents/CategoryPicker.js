import { INCIDENT_CATEGORIES } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { LiveText } from '../../components/ui/LiveText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { useStyles } from '../../context/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { ICON_BY_CATEGORY } from './categoryIcons';

export function CategoryPicker({ selectedCategory, errorMessage, isDisabled, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function renderOption(category) {
    const isSelected = category === selectedCategory;
    const label = t(`incidents.categories.${category}`);
    return (
      <Touchable
        key={category}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        isDisabled={isDisabled}
        onPress={() => onSelect(category)}
        style={[styles.option, isSelected && styles.selected, errorMessage && styles.invalid]}
      >
        <Icon name={ICON_BY_CATEGORY[category]} size={22} />
        <AppText variant="secondary" color="heading" isCentered>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <AppText variant="secondaryStrong" color="secondary">
        {t('incidents.form.category')}
      </AppText>
      <View role="radiogroup" aria-label={t('incidents.form.category')} style={styles.options}>
        {INCIDENT_CATEGORIES.map(renderOption)}
      </View>
      {Boolean(errorMessage) && (
        <LiveText isAlert variant="secondary" tone="danger">
          {errorMessage}
        </LiveText>
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    field: { gap: space.xs + space.xxs },
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    option: {
      flexGrow: 1,
      minWidth: '31%',
      maxWidth: '100%',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xxs,
      paddingVertical: space.sm + space.xxs,
      paddingHorizontal: space.xxs,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selected: {
      borderColor: colors.goldIcon,
      boxShadow: `0 0 0 1px ${colors.goldIcon}`,
      backgroundColor: colors.selected,
    },
    invalid: { borderColor: colors.tones.danger.border },
  });
