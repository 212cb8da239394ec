import { selectLocale } from '@dwira/domain';
import { useMemo } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { useDirectionReload } from '../hooks/useDirectionReload';
import { createTranslator } from '../i18n/createTranslator';
import { useSetting } from './AppStateContext';
import { useServices } from './ServicesContext';

export function LocaleProvider({ children }) {
  const { localization } = useServices();
  const chosenLocale = useSetting('chosenLocale');
  const residentLocale = useSetting('residentLocale');
  const locale = chosenLocale ?? residentLocale ?? selectLocale(localization.getLanguageCodes());
  const translator = useMemo(() => createTranslator(locale), [locale]);
  useDirectionReload(locale);

  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}

export function useLocale() {
  return useTranslation().i18n.language;
}
