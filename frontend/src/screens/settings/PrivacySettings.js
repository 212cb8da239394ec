import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenPrivacyNotice } from '../../hooks/useOpenPrivacyNotice';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function PrivacySettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPrivacyNotice = useOpenPrivacyNotice();

  return (
    <SettingsSection title={t('account.privacy')}>
      <SettingsRow
        role="link"
        icon="shield-checkmark-outline"
        title={t('common.privacyNotice')}
        onPress={openPrivacyNotice}
      />
      <SettingsRow
        icon="trash-outline"
        iconTone="danger"
        tone="danger"
        title={t('account.deletion.title')}
        onPress={() => navigation.navigate('DeleteData')}
      />
    </SettingsSection>
  );
}
