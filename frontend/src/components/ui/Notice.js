import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LiveText } from './LiveText';
import { TextButton } from './TextButton';

const ICON_BY_TONE = {
  danger: 'alert-circle-outline',
  warning: 'warning-outline',
  success: 'checkmark-circle-outline',
};

/** An inline message. A "danger" notice is announced by screen readers. */
export function Notice({ tone = 'gold', icon, title, message, isFreeText, actionLabel, onAction }) {
  const { fill, border } = useTheme().colors.tones[tone];
  const textTone = tone === 'gold' ? undefined : tone;
  const messageProps = {
    variant: title ? 'body' : 'secondary',
    tone: textTone,
    isFreeText,
    children: message,
  };

  return (
    <View style={[styles.notice, { backgroundColor: fill, borderColor: border }]}>
      <Icon name={icon ?? ICON_BY_TONE[tone] ?? 'information-circle-outline'} tone={tone} />
      <View style={styles.text}>
        {Boolean(title) && (
          <AppText variant="bodyStrong" tone={textTone}>
            {title}
          </AppText>
        )}
        {tone === 'danger' ? <LiveText isAlert {...messageProps} /> : <AppText {...messageProps} />}
        {onAction && (
          <TextButton
            label={actionLabel}
            tone={textTone}
            isUnderlined
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  text: { flex: 1, alignSelf: 'center' },
  action: { alignSelf: 'flex-start', marginBottom: -space.sm },
});
