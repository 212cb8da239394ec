import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

/** A query that is active only while its screen is focused, and refetches on focus when stale. */
export function useScreenQuery(options) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
