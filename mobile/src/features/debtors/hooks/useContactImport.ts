import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../shared/services/usePermission';
import { useServices } from '../../../shared/services/useServices';
import { showToast } from '../../../shared/ui/feedback/showToast';
import type { OverlayState } from '../../../shared/ui/overlays/Overlay';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';

interface ContactImport {
  /** True while the contacts permission is `undetermined` or `granted`. */
  isAvailable: boolean;
  /** Requests the contacts permission, and opens the sheet if it is granted. */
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
