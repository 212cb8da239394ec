import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../context/ThemeProvider';

export const STACK_SCREEN_OPTIONS = { headerShown: false };

export function ThemedNavigationContainer(containerProps) {
  const { colors, isDark, isRightToLeft } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      theme={theme}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
      {...containerProps}
    />
  );
}
