import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** `refresh` refetches the queries of the visible screen and marks the others stale. */
export function useRefresh() {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}
