import { isolateLeftToRight } from '@dwira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerContactSheet } from '../../components/ManagerContactSheet';
import { useManagerContact } from '../../hooks/useManagerContact';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function ManagerSettings() {
  const { t } = useTranslation();
  const { name, phone, email } = useManagerContact();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const firstContact = phone ?? email;

  return (
    <>
      <SettingsSection title={t('contact.title')}>
        <SettingsRow
          icon="person-outline"
          title={name}
          titleVariant="bodyStrong"
          subtitle={
            firstContact ? isolateLeftToRight(firstContact.text) : t('contact.noContactTitle')
          }
          onPress={() => setIsSheetVisible(true)}
        />
      </SettingsSection>
      <ManagerContactSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
