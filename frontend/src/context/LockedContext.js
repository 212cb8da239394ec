import { createContext, use } from 'react';

/** True while the lock screen covers the resident's screens. */
export const LockedContext = createContext(false);

export function useIsLocked() {
  return use(LockedContext);
}
