import { queryOptions } from '@tanstack/react-query';
import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import { ESSENTIAL_QUERY_META } from '../state/queryCache';
import { selectDocument } from '../utils/selectDocument';
import { useScreenQuery } from './useScreenQuery';

export function createLedgerQuery(services, unitId) {
  return queryOptions({
    queryKey: ['ledger', unitId],
    queryFn: ({ client, queryKey }) =>
      services.ledger.fetchLedger(unitId, client.getQueryData(queryKey)),
    meta: ESSENTIAL_QUERY_META,
  });
}

/** The query of the unit's charges and payments. See createLedgerService for its data. */
export function useLedger(options) {
  return useScreenQuery({ ...createLedgerQuery(useServices(), useProfile().unit.id), ...options });
}

/** The data is `{ charge, ledger }`, or null when the ledger has no such charge. */
export function useCharge(chargeId) {
  return useLedger({
    select(ledger) {
      const charge = selectDocument(ledger.charges, chargeId, ledger.hasMalformedCharge);
      return charge ? { charge, ledger } : null;
    },
  });
}

/** The data is `{ payment, ledger }`, or null when the ledger has no such payment. */
export function usePayment(paymentId) {
  return useLedger({
    select(ledger) {
      const payment = selectDocument(ledger.payments, paymentId, ledger.hasMalformedPayment);
      return payment ? { payment, ledger } : null;
    },
  });
}

/** `fieldName` is "chargeId" or "paymentId". It refetches on every visit to follow the ledger. */
export function useAllocations(fieldName, documentId) {
  const { ledger } = useServices();
  return useScreenQuery({
    queryKey: ['allocations', fieldName, documentId],
    queryFn: () => ledger.fetchAllocations(fieldName, documentId),
    staleTime: 0,
  });
}
