import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import { RESIDENT_QUERY_KEY } from '../state/queryCache';

/** The mutation that writes `locale` or a `notify*` flag to the resident's document. */
export function useSavePreferences() {
  const { profile } = useServices();
  const { resident } = useProfile();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (preferences) => profile.savePreferences(resident.id, preferences),
    async onSuccess(result, preferences) {
      // A read that began before the write would restore the previous value.
      await queryClient.cancelQueries({ queryKey: RESIDENT_QUERY_KEY });
      queryClient.setQueryData(RESIDENT_QUERY_KEY, (current) => ({ ...current, ...preferences }));
    },
  });
}
