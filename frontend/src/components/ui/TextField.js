import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStyles, useTheme } from '../../context/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { LiveText } from './LiveText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SplitRow } from './SplitRow';

/** `counter` goes beside the label, and `errorMessage` (else `hint`) below the input. */
export function TextField({
  label,
  icon,
  counter,
  hint,
  errorMessage,
  isPassword,
  isLeftToRight,
  onBlur,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = errorMessage ? colors.tones.danger.text : validBorderColor;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <SplitRow>
        <AppText variant="secondaryStrong" color="secondary">
          {label}
        </AppText>
        {Boolean(counter) && (
          <AppText variant="secondary" color="muted">
            {counter}
          </AppText>
        )}
      </SplitRow>
      <View
        style={[
          styles.box,
          { borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.gold}
          secureTextEntry={isPassword && !isRevealed}
          {...((isPassword || isLeftToRight) && { autoCapitalize: 'none', autoCorrect: false })}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            (isPassword || isLeftToRight) && styles.leftToRight,
          ]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="muted"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
      {Boolean(errorMessage) && (
        <LiveText isAlert variant="secondary" tone="danger">
          {errorMessage}
        </LiveText>
      )}
      {Boolean(hint) && !errorMessage && (
        <AppText variant="secondary" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ colors, typography, isRightToLeft }) =>
  StyleSheet.create({
    field: { gap: space.xs + space.xxs },
    box: {
      minHeight: size.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm + space.xxs,
      paddingHorizontal: space.lg - space.xxs,
      borderRadius: radius.card,
      borderWidth: 1,
      backgroundColor: colors.card,
    },
    input: {
      flex: 1,
      minWidth: 0,
      paddingVertical: space.md,
      paddingHorizontal: 0,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.heading,
      // Unlike Text, TextInput does not mirror textAlign.
      textAlign: isRightToLeft ? 'right' : 'left',
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 104, textAlignVertical: 'top' },
    leftToRight: { writingDirection: 'ltr' },
    revealButton: { marginEnd: -space.md },
  });
