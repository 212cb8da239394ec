import { useLocale } from '../context/LocaleProvider';
import { useServices } from '../context/ServicesContext';
import { useOpenUrl } from './useOpenUrl';

export function useOpenPrivacyNotice() {
  const { publicBaseUrl } = useServices().config;
  const locale = useLocale();
  const openUrl = useOpenUrl();
  return () => openUrl(`${publicBaseUrl}/privacy?lang=${locale}`);
}
