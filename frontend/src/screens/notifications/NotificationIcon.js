import { IconTile } from '../../components/ui/IconTile';

const TILE_BY_TYPE = {
  reminder: { icon: 'alarm-outline', tone: 'warning' },
  payment_recorded: { icon: 'checkmark-circle-outline', tone: 'success' },
  incident_update: { icon: 'construct-outline', tone: 'info' },
  announcement: { icon: 'megaphone-outline', tone: 'neutral' },
  unknown: { icon: 'notifications-outline', tone: 'neutral' },
};
const REVERSAL_TILE = { icon: 'arrow-undo-outline', tone: 'danger' };

export function NotificationIcon({ type, isReversal }) {
  return <IconTile {...(isReversal ? REVERSAL_TILE : TILE_BY_TYPE[type])} />;
}
