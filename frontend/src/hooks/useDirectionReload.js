import { isRightToLeftLocale } from '@dwira/domain';
import { useEffect } from 'react';
import { useAppStores } from '../context/AppStateContext';
import { useServices } from '../context/ServicesContext';

/** Reloads the app once, back to the same screen, when `locale` needs the other direction. */
export function useDirectionReload(locale) {
  const { layoutDirection } = useServices();
  const { settingsStore, session } = useAppStores();
  const needsRightToLeft = isRightToLeftLocale(locale);

  useEffect(() => {
    async function applyDirection() {
      const { requestedDirection } = settingsStore.getState();
      if (layoutDirection.isRightToLeft() === needsRightToLeft) {
        if (requestedDirection) await settingsStore.updateState({ requestedDirection: null });
        return;
      }
      // The stored request prevents a reload loop when the direction fails to apply.
      const direction = needsRightToLeft ? 'rtl' : 'ltr';
      if (requestedDirection === direction) return;
      if (!(await settingsStore.updateState({ requestedDirection: direction }))) return;
      await session.saveCurrentRoute();
      await layoutDirection.reloadWithDirection(needsRightToLeft);
    }
    applyDirection();
  }, [needsRightToLeft, layoutDirection, settingsStore, session]);
}
