import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';
import { ScreenCover } from '../../components/ScreenCover';
import { AppLockContext } from '../../context/AppLockContext';
import { useSession, useSessionState } from '../../context/AppStateContext';
import { useServices } from '../../context/ServicesContext';
import { createAppLock } from '../../state/appLock';
import { BiometricOptInScreen } from './BiometricOptInScreen';
import { LockScreen } from './LockScreen';

const COVER_BY_STATUS = { locked: <LockScreen />, opt_in: <BiometricOptInScreen /> };

/** Covers the resident's screens until the biometric lock allows them. */
export function LockGate({ children }) {
  const services = useServices();
  const session = useSession();
  const userId = useSessionState((state) => state.account?.userId);
  const [appLock] = useState(() => createAppLock({ services, session, userId }));
  const { status, record, backgroundStart } = useStore(appLock.store);
  const isEnabled = Boolean(record?.isEnabled);
  // The first frame after the background, and a push tap, both precede the timeout check.
  const mayLockOnReturn = isEnabled && backgroundStart !== null;

  useEffect(() => appLock.start(), [appLock]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    services.screenPrivacy.setEnabled(true);
    return () => {
      services.screenPrivacy.setEnabled(false);
    };
  }, [isEnabled, services]);

  return (
    <AppLockContext value={appLock}>
      <ScreenCover
        isCovered={status !== 'unlocked' || mayLockOnReturn}
        cover={COVER_BY_STATUS[status]}
        onBackPress={status === 'opt_in' ? appLock.declineOptIn : BackHandler.exitApp}
      >
        {children}
      </ScreenCover>
    </AppLockContext>
  );
}
