import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export function createLayoutDirectionService() {
  return {
    isRightToLeft: () => I18nManager.isRTL,

    async reloadWithDirection(isRightToLeft) {
      // Without allowRTL(false), a device set to Arabic stays right-to-left in every app language.
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);
      await reloadAppAsync('Layout direction changed');
    },
  };
}
