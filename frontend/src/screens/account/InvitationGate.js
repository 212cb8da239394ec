import { ScreenCover } from '../../components/ScreenCover';
import { useAppStores, useSessionState } from '../../context/AppStateContext';
import { useInvitationLinks } from '../../hooks/useInvitation';
import { InvitationScreen } from './InvitationScreen';

/** Covers `children` with the join screen while an invitation is open. */
export function InvitationGate({ children }) {
  const { sessionStore } = useAppStores();
  const token = useSessionState((state) => state.invitationToken);
  const closeInvitation = () => sessionStore.updateState({ invitationToken: null });
  useInvitationLinks();

  return (
    <ScreenCover
      isCovered={token !== null}
      cover={<InvitationScreen key={token} token={token} onClose={closeInvitation} />}
      onBackPress={closeInvitation}
    >
      {children}
    </ScreenCover>
  );
}
