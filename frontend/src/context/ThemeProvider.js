import { createContext, use, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from '../theme/tokens';
import { createTypography } from '../theme/typography';
import { useSetting } from './AppStateContext';
import { useLocale } from './LocaleProvider';
import { useServices } from './ServicesContext';

const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
  const services = useServices();
  const locale = useLocale();
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'automatic' ? systemScheme : appearance) === 'dark';
  const isRightToLeft = services.layoutDirection.isRightToLeft();

  useEffect(() => {
    services.appearance.setColorScheme(appearance);
  }, [services, appearance]);

  const theme = useMemo(
    () => ({
      colors: isDark ? darkColors : lightColors,
      typography: createTypography(locale),
      isDark,
      isRightToLeft,
      stylesByFactory: new Map(),
    }),
    [isDark, isRightToLeft, locale],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}

/** Returns `createStyles(theme)`, computed once per theme. */
export function useStyles(createStyles) {
  const theme = useTheme();
  if (!theme.stylesByFactory.has(createStyles)) {
    theme.stylesByFactory.set(createStyles, createStyles(theme));
  }
  return theme.stylesByFactory.get(createStyles);
}
