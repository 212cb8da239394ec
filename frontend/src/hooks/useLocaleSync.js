import { useEffect } from 'react';
import { useSetting, useUpdateSettings } from '../context/AppStateContext';
import { useProfile } from '../context/ProfileContext';
import { useIsOnline } from './useIsOnline';
import { useSavePreferences } from './useSavePreferences';

/** Applies the resident's language to the device, and saves the device's choice to the resident. */
export function useLocaleSync() {
  const { resident } = useProfile();
  const updateSettings = useUpdateSettings();
  const chosenLocale = useSetting('chosenLocale');
  const isChoiceSaved = useSetting('chosenLocaleResidentId') === resident.id;
  const isOnline = useIsOnline();
  const { mutate: savePreferences } = useSavePreferences();

  useEffect(() => {
    updateSettings({ residentLocale: resident.locale });
  }, [resident.locale, updateSettings]);

  useEffect(() => {
    if (!chosenLocale || isChoiceSaved || !isOnline) return;
    savePreferences(
      { locale: chosenLocale },
      { onSuccess: () => updateSettings({ chosenLocaleResidentId: resident.id }) },
    );
  }, [chosenLocale, isChoiceSaved, isOnline, resident.id, savePreferences, updateSettings]);
}
