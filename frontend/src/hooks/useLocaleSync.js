import { useEffect } from 'react';
import { useSetting, useUpdateSettings } from '../context/AppStateContext';
import { useProfile } from '../context/ProfileContext';
import { useIsOnline } from './useIsOnline';
import { useSavePreferences } from './useSavePreferences';

const RETRY_INTERVAL_MS = 60_000;

/** Applies the resident's language to the device, and saves the device's choice to the resident. */
export function useLocaleSync() {
  const { resident } = useProfile();
  const updateSettings = useUpdateSettings();
  const chosenLocale = useSetting('chosenLocale');
  const choiceOwnerId = useSetting('chosenLocaleResidentId');
  const isOnline = useIsOnline();
  const { mutate: savePreferences } = useSavePreferences();

  useEffect(() => {
    const isOtherResidentsChoice = choiceOwnerId !== null && choiceOwnerId !== resident.id;
    updateSettings({
      residentLocale: resident.locale,
      ...(isOtherResidentsChoice && { chosenLocale: null, chosenLocaleResidentId: null }),
    });
  }, [choiceOwnerId, resident.id, resident.locale, updateSettings]);

  useEffect(() => {
    if (!chosenLocale || choiceOwnerId || !isOnline) return undefined;
    const saveChoice = () =>
      savePreferences(
        { locale: chosenLocale },
        { onSuccess: () => updateSettings({ chosenLocaleResidentId: resident.id }) },
      );
    saveChoice();
    const timerId = setInterval(saveChoice, RETRY_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [chosenLocale, choiceOwnerId, isOnline, resident.id, savePreferences, updateSettings]);
}
