import { Appearance } from 'react-native';

export function createAppearanceService() {
  return {
    /** Applies `colorScheme` ("automatic", "light" or "dark") to the keyboard and native controls. */
    setColorScheme(colorScheme) {
      Appearance.setColorScheme(colorScheme === 'automatic' ? 'unspecified' : colorScheme);
    },
  };
}
