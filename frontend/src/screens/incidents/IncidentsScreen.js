import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '../../components/ActionFooter';
import { GroupedList } from '../../components/GroupedList';
import { QueryContent } from '../../components/QueryContent';
import { TabScreen } from '../../components/TabScreen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StateMessage } from '../../components/ui/StateMessage';
import { useProfile } from '../../context/ProfileContext';
import { useIncidentDraft } from '../../hooks/useIncidentDraft';
import { useIncidents } from '../../hooks/useIncidents';
import { isIncidentClosed } from '../../utils/incidentTimeline';
import { DraftNotice } from './DraftNotice';
import { IncidentRow } from './IncidentRow';

function groupByState(incidents) {
  return [
    { key: 'open', items: incidents.filter((incident) => !isIncidentClosed(incident)) },
    { key: 'closed', items: incidents.filter(isIncidentClosed) },
  ].filter((section) => section.items.length > 0);
}

export function IncidentsScreen({ navigation }) {
  const { t } = useTranslation();
  const { building } = useProfile();
  const incidentsQuery = useIncidents();
  const draft = useIncidentDraft();
  const draftNotice = draft && <DraftNotice draft={draft} />;

  return (
    <TabScreen title={t('common.tabs.Incidents')} subtitle={building.name}>
      <QueryContent query={incidentsQuery} header={draftNotice}>
        {(list) => <IncidentList {...list} draftNotice={draftNotice} />}
      </QueryContent>
      <ActionFooter>
        <Button
          label={t('incidents.new')}
          icon="add"
          onPress={() => navigation.navigate('NewIncident')}
        />
      </ActionFooter>
    </TabScreen>
  );
}

function IncidentList({ incidents, malformedIds, draftNotice }) {
  const { t } = useTranslation();
  const sections = useMemo(() => groupByState(incidents), [incidents]);
  const hasMalformedIncident = malformedIds.length > 0;

  return (
    <GroupedList
      header={
        <>
          {draftNotice}
          {hasMalformedIncident && <Notice tone="warning" message={t('incidents.malformed')} />}
        </>
      }
      sections={sections}
      renderSectionTitle={({ key }) => <SectionTitle title={t(`incidents.sections.${key}`)} />}
      renderRow={(incident) => <IncidentRow incident={incident} />}
      empty={
        hasMalformedIncident ? null : (
          <StateMessage
            icon="construct-outline"
            title={t('incidents.empty.title')}
            hint={t('incidents.empty.hint')}
          />
        )
      }
    />
  );
}
