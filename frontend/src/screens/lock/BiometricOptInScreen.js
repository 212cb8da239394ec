import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { useAppLock, useAppLockState } from '../../context/AppLockContext';
import { useSetLockEnabled } from '../../hooks/useSetLockEnabled';
import { ICON_BY_BIOMETRIC_KIND } from './biometricIcons';
import { LockLayout } from './LockLayout';

export function BiometricOptInScreen() {
  const { t } = useTranslation();
  const appLock = useAppLock();
  const { availability, isPrompting } = useAppLockState();
  const setLockEnabled = useSetLockEnabled();
  const [failure, setFailure] = useState(null);

  async function enableLock() {
    setFailure(null);
    const outcome = await setLockEnabled(true);
    if (outcome !== 'saved') setFailure(outcome);
  }

  return (
    <LockLayout
      icon={ICON_BY_BIOMETRIC_KIND[availability.kind]}
      title={t(`lock.toggle.${availability.kind}`)}
      hint={t('lock.optIn.hint')}
      errorMessage={failure && t(`lock.failures.${failure}`)}
    >
      <Button
        label={t('lock.optIn.accept')}
        variant="gold"
        isBusy={isPrompting}
        onPress={enableLock}
      />
      <Button
        label={t('lock.optIn.decline')}
        variant="outlineOnNavy"
        onPress={appLock.declineOptIn}
      />
    </LockLayout>
  );
}
