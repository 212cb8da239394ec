import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { RequestFailure } from '../../components/RequestFailure';
import { ScrollContent } from '../../components/ScrollContent';
import { TopBar } from '../../components/TopBar';
import { Skeleton } from '../../components/ui/Skeleton';
import { StateMessage } from '../../components/ui/StateMessage';
import { useSession, useSessionState } from '../../context/AppStateContext';
import { useAcceptInvitation, useInvitationQuery } from '../../hooks/useInvitation';
import { JoinForm } from './JoinForm';
import { SwitchAccountQuestion } from './SwitchAccountQuestion';

function InvitationContent({ token, onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const isSignedIn = useSessionState((state) => state.isSignedIn);
  const { data: invitation, error } = useInvitationQuery(token);
  const acceptance = useAcceptInvitation(token);
  const signOut = useMutation({ mutationFn: () => session.signOut() });

  if ((acceptance.error ?? error)?.reason === 'invitation_invalid') {
    return (
      <ScrollContent isRefreshable={false}>
        <StateMessage
          icon="mail-outline"
          tone="warning"
          title={t('account.invitation.invalid')}
          hint={t(isSignedIn ? 'account.invitation.stillSignedIn' : 'account.invitation.usedHint')}
          actionLabel={t(isSignedIn ? 'common.close' : 'signIn.reset.backToSignIn')}
          onAction={onClose}
        />
      </ScrollContent>
    );
  }
  if (error) {
    return (
      <ScrollContent isRefreshable={false}>
        <RequestFailure error={error} />
      </ScrollContent>
    );
  }
  if (!invitation) return <Skeleton blockHeights={[160, 72, 72]} rowCount={0} />;
  // The form waits for the sign-out, which can end with a direction reload.
  if ((isSignedIn && acceptance.isIdle) || signOut.isPending) {
    return (
      <SwitchAccountQuestion
        invitation={invitation}
        isBusy={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={onClose}
      />
    );
  }
  return <JoinForm invitation={invitation} acceptance={acceptance} />;
}

export function InvitationScreen({ token, onClose }) {
  const { t } = useTranslation();

  return (
    <Page>
      <TopBar title={t('account.invitation.title')} onBack={onClose} />
      <InvitationContent token={token} onClose={onClose} />
    </Page>
  );
}
