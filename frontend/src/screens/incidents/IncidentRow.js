import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { useFormats } from '../../hooks/useFormats';
import { isIncidentClosed } from '../../utils/incidentTimeline';
import { ICON_BY_CATEGORY } from './categoryIcons';
import { IncidentBadge } from './IncidentBadge';

export function IncidentRow({ incident }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormats();
  const categoryLabel = t(`incidents.categories.${incident.category}`);

  return (
    <ListRow
      leading={
        <IconTile
          icon={ICON_BY_CATEGORY[incident.category]}
          tone={isIncidentClosed(incident) ? 'neutral' : 'gold'}
        />
      }
      title={incident.title || categoryLabel}
      subtitle={`${categoryLabel} · ${formatShortDate(incident.createdAt)}`}
      trailing={<IncidentBadge status={incident.status} />}
      onPress={() => navigation.push('IncidentDetail', { incidentId: incident.id })}
    />
  );
}
