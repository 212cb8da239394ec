import { MAX_INCIDENT_TITLE_LENGTH } from '@dwira/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/ui/Notice';
import { hasDraftContent } from '../../state/incidentDraftSchema';

/** Shows that `draft` holds an unsent incident, and opens it. */
export function DraftNotice({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasContent = useStore(draft.store, hasDraftContent);
  const title = useStore(draft.store, (state) => state.title.trim());
  const isSubmitting = useStore(draft.statusStore, (status) => status.progress !== null);
  if (!hasContent) return null;

  const hasUsableTitle = title !== '' && title.length <= MAX_INCIDENT_TITLE_LENGTH;
  return (
    <Notice
      icon="create-outline"
      title={t(isSubmitting ? 'incidents.form.sending' : 'incidents.draft.title')}
      message={hasUsableTitle ? title : t('incidents.draft.hint')}
      actionLabel={t('incidents.draft.continue')}
      onAction={() => navigation.navigate('NewIncident')}
    />
  );
}
