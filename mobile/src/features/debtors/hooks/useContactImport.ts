import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../shared/services/usePermission';
import { useServices } from '../../../shared/services/useServices';
import { showToast } from '../../../shared/ui/feedback/showToast';
import type { OverlayState } from '../../../shared/ui/overlays/Overlay';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';

interface ContactImport {
  /** False after a refusal, until the permission is granted in the system settings. */
  isAvailable: boolean;
  /** Asks for the permission first. */
  openSheet: () => void;
  /** The props of `ContactImportSheet`. */
  sheet: OverlayState;
}

export function useContactImport(): ContactImport {
  const { t } = useTranslation();
  const [status, requestPermission] = usePermission(useServices().addressBook.permission);
  const [sheet, showSheet] = useOverlay();

  async function openSheet(): Promise<void> {
    if ((await requestPermission()) === 'granted') {
      showSheet();
      return;
    }
    showToast({
      tone: 'error',
      message: t('contacts.denied'),
      action: { label: t('common.openSettings'), onPress: () => void openSettings() },
    });
  }

  return {
    isAvailable: status === 'undetermined' || status === 'granted',
    openSheet: () => void openSheet(),
    sheet,
  };
}
