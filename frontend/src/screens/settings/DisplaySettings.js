import { LANGUAGE_NAMES } from '@dwira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSheet } from '../../components/LanguageSheet';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { useSetting, useUpdateSettings } from '../../context/AppStateContext';
import { useLocale } from '../../context/LocaleProvider';
import { APPEARANCES } from '../../state/storeSchemas';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

const ICON_BY_APPEARANCE = {
  automatic: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

export function DisplaySettings() {
  const { t } = useTranslation();
  const locale = useLocale();
  const appearance = useSetting('appearance');
  const updateSettings = useUpdateSettings();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);

  return (
    <>
      <SettingsSection title={t('settings.app')}>
        <SettingsRow
          icon="language-outline"
          iconTone="info"
          title={t('common.language')}
          value={LANGUAGE_NAMES[locale]}
          onPress={() => setVisibleSheet('language')}
        />
        <SettingsRow
          icon="moon-outline"
          iconTone="info"
          title={t('settings.appearance')}
          value={t(`settings.appearances.${appearance}`)}
          onPress={() => setVisibleSheet('appearance')}
        />
      </SettingsSection>
      <LanguageSheet isVisible={visibleSheet === 'language'} onClose={closeSheet} />
      <OptionSheet
        isVisible={visibleSheet === 'appearance'}
        title={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({
          value,
          label: t(`settings.appearances.${value}`),
          icon: ICON_BY_APPEARANCE[value],
        }))}
        selectedValue={appearance}
        onSelect={(value) => updateSettings({ appearance: value })}
        onClose={closeSheet}
      />
    </>
  );
}
