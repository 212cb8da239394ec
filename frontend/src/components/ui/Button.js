import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStyles, useTheme } from '../../context/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLOR_BY_VARIANT = {
  primary: { color: 'onPrimary' },
  secondary: { color: 'heading' },
  gold: { color: 'onGold' },
  outlineOnNavy: { color: 'onNavy' },
  danger: { color: 'heading', tone: 'danger' },
};

export function Button({ label, icon, variant = 'primary', isBusy, isDisabled, onPress, style }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const contentColor = CONTENT_COLOR_BY_VARIANT[variant];

  function handlePress() {
    if (!isBusy) onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[contentColor.color]} />}
      {icon && !isBusy && <Icon name={icon} size={18} {...contentColor} />}
      <AppText variant="bodyStrong" isCentered style={styles.label} {...contentColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    button: {
      minHeight: size.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.transparent,
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.card, borderColor: colors.controlBorder },
    gold: { backgroundColor: colors.gold },
    outlineOnNavy: { borderColor: colors.navyBorder },
    danger: { backgroundColor: colors.tones.danger.fill, borderColor: colors.tones.danger.border },
  });
