import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useReportSaveFailure } from '../../hooks/useReportSaveFailure';
import { useSavePreferences } from '../../hooks/useSavePreferences';
import { SettingsSection } from './SettingsSection';
import { SettingsToggle } from './SettingsToggle';

export function NotificationSettings() {
  const { t } = useTranslation();

  return (
    <>
      <SettingsSection title={t('notifications.title')}>
        <PreferenceToggle flagName="notifyReminders" icon="alarm-outline" iconTone="warning" />
        <PreferenceToggle
          flagName="notifyPayments"
          icon="checkmark-circle-outline"
          iconTone="success"
        />
        <PreferenceToggle flagName="notifyIncidents" icon="construct-outline" iconTone="info" />
      </SettingsSection>
      <PermissionNotice />
    </>
  );
}

/** Shows the requested value during its save, so a failure restores the stored one. */
function PreferenceToggle({ flagName, ...rowProps }) {
  const { t } = useTranslation();
  const { resident } = useProfile();
  const { mutate: savePreferences, isPending, variables } = useSavePreferences();
  const reportSaveFailure = useReportSaveFailure();

  function saveFlag(isOn) {
    // Two concurrent writes could reach the server in either order.
    if (!isPending) savePreferences({ [flagName]: isOn }, { onError: reportSaveFailure });
  }

  return (
    <SettingsToggle
      title={t(`notifications.toggles.${flagName}`)}
      isOn={isPending ? variables[flagName] : resident[flagName]}
      aria-busy={isPending}
      onChange={saveFlag}
      {...rowProps}
    />
  );
}

function PermissionNotice() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { status, requestPermission } = usePushPermission();
  if (status !== 'denied' && status !== 'undetermined') return null;

  const isDenied = status === 'denied';
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message={t('notifications.permissionNotice')}
      actionLabel={t(isDenied ? 'common.openSystemSettings' : 'notifications.turnOn')}
      onAction={() => (isDenied ? links.openSystemSettings() : requestPermission())}
    />
  );
}
