import { createContext, use } from 'react';

export const ProfileContext = createContext(null);

/** Returns `{ resident, unit, building }`. It is defined on every signed-in screen. */
export function useProfile() {
  return use(ProfileContext);
}
