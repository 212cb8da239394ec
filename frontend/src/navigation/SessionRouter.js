import { useEffect } from 'react';
import { useSession, useSessionState } from '../context/AppStateContext';
import { FeedbackProviders } from '../context/FeedbackProviders';
import { ResidentCacheProvider } from '../context/ResidentCacheProvider';
import { InvitationGate } from '../screens/account/InvitationGate';
import { LockGate } from '../screens/lock/LockGate';
import { ProfileGate } from './ProfileGate';
import { ResidentNavigator } from './ResidentNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Shows the resident's screens or the signed-out ones, from the stored session alone. */
export function SessionRouter() {
  const session = useSession();
  const residentId = useSessionState((state) => state.isSignedIn && state.account?.residentId);

  useEffect(() => session.watchExpiry(), [session]);

  return (
    <InvitationGate>
      {residentId ? (
        <ResidentCacheProvider key={residentId} residentId={residentId}>
          <LockGate>
            <FeedbackProviders>
              <ProfileGate residentId={residentId}>
                <ResidentNavigator />
              </ProfileGate>
            </FeedbackProviders>
          </LockGate>
        </ResidentCacheProvider>
      ) : (
        <SignedOutNavigator />
      )}
    </InvitationGate>
  );
}
