import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AskManagerButton } from '../../components/AskManagerButton';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SplitRow } from '../../components/ui/SplitRow';
import { useProfile } from '../../context/ProfileContext';
import { useFormats } from '../../hooks/useFormats';
import { useIncident } from '../../hooks/useIncidents';
import { space } from '../../theme/tokens';
import { IncidentBadge } from './IncidentBadge';
import { IncidentPhotos } from './IncidentPhotos';
import { IncidentTimeline } from './IncidentTimeline';

export function IncidentDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormats();
  const incidentQuery = useIncident(route.params.incidentId);
  const { category, createdAt } = incidentQuery.data ?? {};
  const subtitle =
    category && `${t(`incidents.categories.${category}`)} · ${formatShortDate(createdAt)}`;

  return (
    <StackScreen title={t('incidents.detailTitle')} subtitle={subtitle}>
      <QueryContent query={incidentQuery} skeleton={{ blockHeights: [200], rowCount: 3 }}>
        {(incident) => <IncidentDetail incident={incident} />}
      </QueryContent>
    </StackScreen>
  );
}

function IncidentDetail({ incident }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { managerName } = useProfile().building;
  const title = incident.title || t(`incidents.categories.${incident.category}`);
  const itemLabel = `${title}, ${formatDate(incident.createdAt)}`;

  return (
    <ScrollContent footer={<AskManagerButton itemType="incident" itemLabel={itemLabel} />}>
      <Card testID="incident-summary" style={styles.summary}>
        <SplitRow style={styles.titleRow}>
          <AppText role="heading" variant="section" isFreeText style={styles.title}>
            {title}
          </AppText>
          <IncidentBadge status={incident.status} />
        </SplitRow>
        {Boolean(incident.description) && (
          <AppText color="secondary" isFreeText selectable>
            {incident.description}
          </AppText>
        )}
        {incident.photoUrls.length > 0 && <IncidentPhotos photoUrls={incident.photoUrls} />}
      </Card>
      {incident.managerNote && (
        <Notice
          icon="chatbubble-ellipses-outline"
          title={managerName ? t('incidents.noteFrom', { managerName }) : t('incidents.note')}
          message={incident.managerNote}
          isFreeText
        />
      )}
      <View>
        <SectionTitle title={t('incidents.timeline.title')} />
        <IncidentTimeline incident={incident} />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  titleRow: { alignItems: 'flex-start', rowGap: space.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
