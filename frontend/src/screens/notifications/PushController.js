import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useIsLocked } from '../../context/LockedContext';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { useDeviceTokenSync } from '../../hooks/useDeviceTokenSync';
import { useUnreadCount } from '../../hooks/useNotifications';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { PushPermissionDialog } from './PushPermissionDialog';

const POLL_INTERVAL_MS = 60_000;

/** Connects the push service to the signed-in resident. Mount it once navigation is ready. */
export function PushController() {
  const { push } = useServices();
  const { resident } = useProfile();
  const queryClient = useQueryClient();
  const isLocked = useIsLocked();
  const openNotification = useOpenNotification();

  useDeviceTokenSync();
  // Polling keeps the app current when push is denied or a push is lost.
  useUnreadCount({ refetchInterval: POLL_INTERVAL_MS });

  const handleReceive = useEffectEvent((payload) => {
    if (payload.residentId === resident.id) queryClient.invalidateQueries();
  });
  const handleOpen = useEffectEvent((payload) => {
    if (payload.residentId === resident.id) openNotification(payload);
  });

  useEffect(() => {
    push.setResidentId(resident.id);
    return () => push.setResidentId(null);
  }, [push, resident.id]);

  useEffect(() => push.onReceive((payload) => handleReceive(payload)), [push]);

  useEffect(() => {
    // The service holds a tap until it has a handler, so the target opens after the unlock.
    if (isLocked) return undefined;
    return push.onOpen((payload) => handleOpen(payload));
  }, [push, isLocked]);

  return <PushPermissionDialog />;
}
