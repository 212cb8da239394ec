import { extractInvitationToken } from '@dwira/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppStores } from '../context/AppStateContext';
import { useServices } from '../context/ServicesContext';

/** The token of a truncated link. The server refuses it like any other invalid token. */
const MALFORMED_TOKEN = '';

/** Stores the token of each invitation link that launches or resumes the app. */
export function useInvitationLinks() {
  const { links } = useServices();
  const { sessionStore } = useAppStores();

  useEffect(() => {
    function handleUrl(url) {
      if (!url?.includes('/invite/')) return;
      sessionStore.updateState({ invitationToken: extractInvitationToken(url) ?? MALFORMED_TOKEN });
    }
    links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links, sessionStore]);
}

export function useInvitationQuery(token) {
  const { account } = useServices();

  return useQuery({
    queryKey: ['invitation', token],
    queryFn: () => account.fetchInvitation(token),
    gcTime: 0,
    // Only a failed query is repeated. After a lost acceptance response, a refetch would report
    // the invitation as used and remove the form that can still sign the resident in.
    staleTime: Infinity,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
  });
}

/** The mutation that takes `{ email, password }`, signs in and closes the invitation. */
export function useAcceptInvitation(token) {
  const { account } = useServices();
  const { session, sessionStore } = useAppStores();

  async function acceptAndSignIn({ email, password }) {
    try {
      const { customToken } = await account.acceptInvitation({ token, password });
      await session.signInWithToken(customToken);
    } catch (error) {
      // This attempt or an earlier one may have set the password and lost its response.
      await session.signInWithPassword({ email, password }).catch(() => Promise.reject(error));
    }
  }

  return useMutation({
    mutationFn: acceptAndSignIn,
    onSuccess: () => sessionStore.updateState({ invitationToken: null }),
  });
}
