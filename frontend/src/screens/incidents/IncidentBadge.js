import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { TONE_BY_STATUS } from '../../theme/tokens';

export function IncidentBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`incidents.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
