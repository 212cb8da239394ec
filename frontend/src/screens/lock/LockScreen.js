import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { useAppLock, useAppLockState } from '../../context/AppLockContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MAX_FAILED_PROMPT_COUNT } from '../../state/appLock';
import { ICON_BY_BIOMETRIC_KIND } from './biometricIcons';
import { LockLayout } from './LockLayout';

export function LockScreen() {
  const { t } = useTranslation();
  const appLock = useAppLock();
  const { availability, record, isAppActive, isPromptDue, isPrompting } = useAppLockState();
  // A password needs the server, so choosing it offline would leave no way in.
  const isOnline = useIsOnline();
  const remainingPromptCount = MAX_FAILED_PROMPT_COUNT - record.failedPromptCount;
  const hasFailed = record.failedPromptCount > 0 && remainingPromptCount > 0;

  function unlock() {
    appLock.unlock({
      promptMessage: t('lock.unlockPrompt'),
      cancelLabel: t('common.cancel'),
      // An empty label removes the password button of the iOS prompt.
      fallbackLabel: isOnline ? t('lock.usePassword') : '',
    });
  }
  const unlockAutomatically = useEffectEvent(unlock);

  // The system refuses a prompt from an app that is not active.
  useEffect(() => {
    if (isPromptDue && isAppActive) unlockAutomatically();
  }, [isPromptDue, isAppActive]);

  return (
    <LockLayout
      icon="lock-closed-outline"
      title={t('lock.title')}
      hint={t(`lock.hint.${availability.kind}`)}
      errorMessage={hasFailed && t('lock.remainingAttempts', { number: remainingPromptCount })}
    >
      <Button
        label={t('lock.unlock')}
        icon={ICON_BY_BIOMETRIC_KIND[availability.kind]}
        variant="gold"
        isBusy={isPrompting}
        onPress={unlock}
      />
      <Button
        label={t('lock.usePassword')}
        variant="outlineOnNavy"
        isDisabled={!isOnline}
        onPress={appLock.requirePassword}
      />
    </LockLayout>
  );
}
