import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSetting } from '../context/AppStateContext';
import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import { usePushPermission, useRegisterPush } from './usePushPermission';

const REGISTRATION_QUERY_KEY = ['pushRegistration'];
const RETRY_INTERVAL_MS = 60_000;

/** Repeats `queryFn` on foreground, on reconnect and on an interval, until it has a result. */
function useRetriedRequest({ queryKey, queryFn, isEnabled }) {
  return useQuery({
    queryKey,
    queryFn,
    enabled: (query) => isEnabled && !query.state.data,
    refetchInterval: RETRY_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Saves the device's push token once permission is granted, and again when the token changes. */
export function useDeviceTokenSync() {
  const { push, deviceTokens } = useServices();
  const queryClient = useQueryClient();
  const residentId = useProfile().resident.id;
  const installationId = useSetting('installationId');

  const { data: registration } = useRetriedRequest({
    queryKey: REGISTRATION_QUERY_KEY,
    queryFn: useRegisterPush(),
    isEnabled: usePushPermission().status === 'granted',
  });

  useEffect(
    () => push.onTokenChange((next) => queryClient.setQueryData(REGISTRATION_QUERY_KEY, next)),
    [push, queryClient],
  );

  useRetriedRequest({
    queryKey: ['isDeviceTokenSaved', registration?.token],
    async queryFn() {
      await deviceTokens.saveToken({ residentId, installationId, ...registration });
      return true;
    },
    isEnabled: Boolean(registration),
  });
}
