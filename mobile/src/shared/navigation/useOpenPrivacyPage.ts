import { useTranslation } from 'react-i18next';

import { useOpenUrl } from './useOpenUrl';
import { useServices } from '../services/useServices';

export function useOpenPrivacyPage(): () => void {
  const { apiUrl } = useServices();
  const { language } = useTranslation().i18n;
  const openUrl = useOpenUrl();

  return () => openUrl(`${apiUrl}/privacy?lang=${language}`);
}
