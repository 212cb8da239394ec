import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeProvider';
import { radius, size, space } from '../theme/tokens';
import { AppText } from './ui/AppText';
import { Icon } from './ui/Icon';
import { Touchable } from './ui/Touchable';

const CONFIRMATION_DURATION_MS = 3_000;

/** Copies `text`. It shows its own confirmation, because a toast is hidden under a native modal. */
export function CopyButton({ label, text, isOnNavy }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return undefined;
    const timerId = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [isCopied]);

  async function copyText() {
    await clipboard.copyText(text);
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility(t('common.copied'));
  }

  const idleColor = isOnNavy ? colors.navyControl : colors.tones.neutral.fill;

  return (
    <Touchable
      aria-label={t('common.copy', { label })}
      onPress={copyText}
      style={[styles.button, { backgroundColor: isCopied ? colors.tones.success.fill : idleColor }]}
    >
      {isCopied ? (
        <>
          <Icon name="checkmark" size={16} tone="success" />
          <AppText variant="tabLabelStrong" tone="success" maxFontSizeMultiplier={1.2}>
            {t('common.copied')}
          </AppText>
        </>
      ) : (
        <Icon name="copy-outline" color={isOnNavy ? 'onNavy' : 'heading'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
