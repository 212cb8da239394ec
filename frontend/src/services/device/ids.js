import { randomUUID } from 'expo-crypto';

export function createIdsService() {
  return { createUuid: () => randomUUID() };
}
