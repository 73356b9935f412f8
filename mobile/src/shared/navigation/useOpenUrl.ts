import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showToast } from '../ui/feedback/showToast';

/** Returns a function that opens `url` in another app, and says so when no app can. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();

  return (url) => {
    openURL(url).catch(() => showToast({ tone: 'error', message: t('common.noAppForLink') }));
  };
}
