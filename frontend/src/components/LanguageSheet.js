import { LANGUAGE_NAMES, LOCALES } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { useUpdateSettings } from '../context/AppStateContext';
import { useLocale } from '../context/LocaleProvider';
import { OptionSheet } from './ui/OptionSheet';

const LANGUAGE_OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSheet({ isVisible, onClose }) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();

  return (
    <OptionSheet
      isVisible={isVisible}
      title={t('common.language')}
      options={LANGUAGE_OPTIONS}
      selectedValue={useLocale()}
      onSelect={(chosenLocale) => updateSettings({ chosenLocale, chosenLocaleResidentId: null })}
      onClose={onClose}
    />
  );
}
