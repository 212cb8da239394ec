import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppLock, useAppLockState } from '../../context/AppLockContext';
import { useSession } from '../../context/AppStateContext';
import { useToast } from '../../context/ToastProvider';
import { useSetLockEnabled } from '../../hooks/useSetLockEnabled';
import { ICON_BY_BIOMETRIC_KIND } from '../lock/biometricIcons';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';
import { SettingsToggle } from './SettingsToggle';

export function SecuritySettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const appLock = useAppLock();
  const setLockEnabled = useSetLockEnabled();
  const { availability, record } = useAppLockState();
  const isEnabled = Boolean(record?.isEnabled);
  // Without biometrics no prompt can succeed, so the password sign-in serves as the verification.
  const canDisableWithoutPrompt =
    isEnabled && !availability.isAvailable && session.hasSignedInSinceLaunch();

  function reportOutcome(outcome) {
    if (outcome !== 'saved') showToast(t(`lock.failures.${outcome}`), 'danger');
  }

  return (
    <SettingsSection title={t('account.security')}>
      {availability.isAvailable && (
        <SettingsToggle
          icon={ICON_BY_BIOMETRIC_KIND[availability.kind]}
          iconTone="success"
          title={t(`lock.toggle.${availability.kind}`)}
          isOn={isEnabled}
          onChange={(isOn) => setLockEnabled(isOn).then(reportOutcome)}
        />
      )}
      {canDisableWithoutPrompt && (
        <SettingsRow
          icon="lock-open-outline"
          iconTone="warning"
          title={t('lock.disable.title')}
          subtitle={t('lock.disable.hint')}
          hasChevron={false}
          onPress={() => appLock.saveEnabled(false).then(reportOutcome)}
        />
      )}
      <SettingsRow
        icon="key-outline"
        title={t('account.password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </SettingsSection>
  );
}
