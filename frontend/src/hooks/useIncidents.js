import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import { selectDocument } from '../utils/selectDocument';
import { useScreenQuery } from './useScreenQuery';

function useIncidentsQueryOptions() {
  const { incidents } = useServices();
  const residentId = useProfile().resident.id;
  return queryOptions({
    queryKey: ['incidents', residentId],
    queryFn: () => incidents.fetchIncidents(residentId),
  });
}

/** The data is `{ incidents, malformedIds }`. */
export function useIncidents() {
  return useScreenQuery(useIncidentsQueryOptions());
}

/** Selects from the list, so every listed incident opens offline. It refetches on every visit. */
export function useIncident(incidentId) {
  return useScreenQuery({
    ...useIncidentsQueryOptions(),
    staleTime: 0,
    select: ({ incidents, malformedIds }) =>
      selectDocument(incidents, incidentId, malformedIds.includes(incidentId)),
  });
}

export function usePrefetchIncidents() {
  const queryClient = useQueryClient();
  const options = useIncidentsQueryOptions();
  return () => queryClient.prefetchQuery(options);
}

/** Returns a function that puts a submitted incident in the cached list, then refetches the list. */
export function useCacheIncident() {
  const queryClient = useQueryClient();
  const { queryKey } = useIncidentsQueryOptions();

  return async (incident) => {
    // A fetch that began before the submission would remove the incident again.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (list) => {
      if (!list || list.incidents.some(({ id }) => id === incident.id)) return list;
      return { ...list, incidents: [incident, ...list.incidents] };
    });
    queryClient.invalidateQueries({ queryKey });
  };
}

/**
 * Returns the `sources` of `photoUrls` (see getPhotoSources), which are usable once `isReady`.
 * Without an ID token they still load from the image cache. `attemptTime` changes at each
 * `retry`, refresh and reconnect.
 */
export function useIncidentPhotos(photoUrls) {
  const { incidents } = useServices();
  const tokenQuery = useQuery({
    queryKey: ['idToken'],
    queryFn: incidents.fetchIdToken,
    staleTime: 0,
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const idToken = tokenQuery.data;
  const sources = useMemo(
    () => photoUrls.map((url) => incidents.getPhotoSources(url, idToken)),
    [incidents, photoUrls, idToken],
  );

  return {
    sources,
    isReady: tokenQuery.isFetched,
    attemptTime: Math.max(tokenQuery.dataUpdatedAt, tokenQuery.errorUpdatedAt),
    retry: () => tokenQuery.refetch(),
  };
}
