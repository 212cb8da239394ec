import { createContext, use } from 'react';
import { useStore } from 'zustand';

/** Holds the result of createAppLock. */
export const AppLockContext = createContext(null);

export function useAppLock() {
  return use(AppLockContext);
}

export function useAppLockState() {
  return useStore(useAppLock().store);
}
