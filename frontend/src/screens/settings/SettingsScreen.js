import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollContent } from '../../components/ScrollContent';
import { TabScreen } from '../../components/TabScreen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { useConfirmSignOut } from '../../hooks/useConfirmSignOut';
import { space } from '../../theme/tokens';
import { DisplaySettings } from './DisplaySettings';
import { ManagerSettings } from './ManagerSettings';
import { NotificationSettings } from './NotificationSettings';
import { PrivacySettings } from './PrivacySettings';
import { SecuritySettings } from './SecuritySettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { resident, unit } = useProfile();
  const { appVersion } = useServices().config;
  const confirmSignOut = useConfirmSignOut();

  return (
    <TabScreen title={t('common.tabs.Settings')} subtitle={`${resident.fullName} · ${unit.label}`}>
      <ScrollContent>
        <ManagerSettings />
        <DisplaySettings />
        <NotificationSettings />
        <SecuritySettings />
        <PrivacySettings />
        <Button
          label={t('common.signOut.action')}
          icon="log-out-outline"
          variant="secondary"
          onPress={confirmSignOut}
          style={styles.signOutButton}
        />
        <AppText variant="caption" color="muted" isCentered>
          {t('settings.version', { version: appVersion })}
        </AppText>
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  signOutButton: { marginTop: space.sm },
});
