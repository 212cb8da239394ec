import { useQuery } from '@tanstack/react-query';
import { useAppStores } from '../context/AppStateContext';
import { useServices } from '../context/ServicesContext';
import { loadIncidentDraft } from '../state/incidentDraft';
import { createDraftPhotoActions } from '../state/incidentDraftPhotos';

/**
 * Returns the draft with its photo actions, or undefined while it loads. The query cache lasts one
 * session, so it gives every screen of that session the same draft.
 */
export function useIncidentDraft() {
  const services = useServices();
  const { session, sessionStore } = useAppStores();

  return useQuery({
    queryKey: ['incidentDraft'],
    async queryFn() {
      const draft = await loadIncidentDraft(services, sessionStore);
      const { photos } = services;
      return { ...draft, ...createDraftPhotoActions({ draft, photos, session, sessionStore }) };
    },
    staleTime: 'static',
    structuralSharing: false,
    meta: { isPersisted: false },
  }).data;
}
