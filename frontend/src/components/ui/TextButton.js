import { StyleSheet } from 'react-native';
import { size } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function TextButton({ label, color = 'primary', tone, isUnderlined, style, ...touchProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchProps}>
      <AppText
        variant="secondaryStrong"
        color={color}
        tone={tone}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.touchTarget, minWidth: size.touchTarget, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
