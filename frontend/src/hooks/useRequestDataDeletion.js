import { useMutation } from '@tanstack/react-query';
import { useSession } from '../context/AppStateContext';
import { useServices } from '../context/ServicesContext';

/** The mutation that requests the deletion and signs out. */
export function useRequestDataDeletion() {
  const { account } = useServices();
  const session = useSession();

  return useMutation({
    mutationFn: account.requestDataDeletion,
    onSuccess: () => session.signOut('deletion_pending'),
    // If only the response was lost, the server now refuses access, and confirmAccess signs out.
    onError: () => Promise.allSettled([session.confirmAccess()]),
  });
}
