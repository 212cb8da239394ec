import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../context/DialogProvider';
import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastProvider';
import { submitIncidentDraft } from '../state/incidentDraftSubmission';
import { useCacheIncident } from './useIncidents';

/** Returns `{ submit, error }`. A submission continues after the resident leaves the form. */
export function useSubmitIncident(draft) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { resident, building } = useProfile();
  const cacheIncident = useCacheIncident();
  const confirm = useDialog();
  const showToast = useToast();

  const mutation = useMutation({
    mutationFn: () =>
      submitIncidentDraft({ draft, services, residentId: resident.id, buildingId: building.id }),
    async onSuccess({ incident, hasUnsentEdits }) {
      await cacheIncident(incident);
      if (!hasUnsentEdits) showToast(t('incidents.form.sent'));
      else if (!navigation.isFocused()) showToast(t('incidents.unsentEdits.title'), 'danger');
    },
    onError() {
      if (!navigation.isFocused()) showToast(t('incidents.form.notSent'), 'danger');
    },
  });

  async function openIncident({ incident, hasUnsentEdits }) {
    if (!navigation.isFocused()) return;
    if (!hasUnsentEdits) {
      navigation.replace('IncidentDetail', { incidentId: incident.id });
      return;
    }
    const isConfirmed = await confirm({
      icon: 'information-circle-outline',
      title: t('incidents.unsentEdits.title'),
      message: t('incidents.unsentEdits.message'),
      confirmLabel: t('incidents.unsentEdits.view'),
      cancelLabel: t('incidents.unsentEdits.back'),
    });
    if (isConfirmed) navigation.push('IncidentDetail', { incidentId: incident.id });
  }

  function submit() {
    if (draft.statusStore.getState().progress || draft.dropMissingPhotos()) return;
    // mutationFn starts asynchronously; this blocks a second tap before it does.
    draft.statusStore.setState({ progress: { uploadedCount: 0, photoCount: 0 } });
    mutation.mutate(undefined, { onSuccess: openIncident });
  }

  return { submit, error: mutation.error };
}
