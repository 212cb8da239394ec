import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../context/AppStateContext';
import { useServices } from '../context/ServicesContext';
import { ESSENTIAL_QUERY_META, RESIDENT_QUERY_KEY } from '../state/queryCache';
import { createLedgerQuery } from './useLedger';

/** Loads the resident, then their unit and building. The ledger loads beside the last two. */
export function useProfileQueries(residentId) {
  const services = useServices();
  const session = useSession();
  const queryClient = useQueryClient();

  async function fetchResident() {
    try {
      return await services.profile.fetchResident(residentId);
    } catch (error) {
      if (error.kind !== 'not_found') throw error;
      await session.confirmAccess();
      return services.profile.fetchResident(residentId);
    }
  }

  const residentQuery = useQuery({
    queryKey: RESIDENT_QUERY_KEY,
    queryFn: fetchResident,
    meta: ESSENTIAL_QUERY_META,
  });
  const unitId = residentQuery.data?.unitId;

  const unitQuery = useQuery({
    queryKey: ['unitAndBuilding', unitId],
    queryFn: () => services.profile.fetchUnitAndBuilding(unitId),
    enabled: Boolean(unitId),
    meta: ESSENTIAL_QUERY_META,
  });

  useEffect(() => {
    if (unitId) queryClient.prefetchQuery(createLedgerQuery(services, unitId));
  }, [queryClient, services, unitId]);

  return { residentQuery, unitQuery };
}
