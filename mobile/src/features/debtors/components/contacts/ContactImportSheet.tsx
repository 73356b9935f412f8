import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactPicker } from './ContactPicker';
import { useAppDispatch } from '../../../../shared/store/storeHooks';
import { showToast } from '../../../../shared/ui/feedback/showToast';
import { BottomSheet } from '../../../../shared/ui/overlays/BottomSheet';
import type { OverlayState } from '../../../../shared/ui/overlays/Overlay';
import type { ContactChoice } from '../../model/contactChoice';
import { importContacts } from '../../model/importContacts';

interface ContactImportSheetProps extends OverlayState {
  /** Receives the new or existing debtor when all chosen contacts are one person. */
  onChoose?: (debtorId: string) => void;
}

export function ContactImportSheet({ onChoose, ...sheet }: ContactImportSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function submitChoices(choices: ContactChoice[]): void {
    const { debtorIds, createdCount, updatedCount } = dispatch(importContacts(choices));
    if (debtorIds.length < choices.length) {
      showToast({ tone: 'error', message: t('sync.queueFull') });
      return;
    }

    sheet.onClose();
    if (onChoose && debtorIds[0] && new Set(debtorIds).size === 1) {
      onChoose(debtorIds[0]);
    } else if (createdCount > 0) {
      showToast({ tone: 'success', message: t('contacts.added', { count: createdCount }) });
    } else {
      showToast({
        tone: 'success',
        message: t(updatedCount > 0 ? 'contacts.updated' : 'contacts.unchanged'),
      });
    }
  }

  return (
    <BottomSheet {...sheet} hasFixedHeight title={t('contacts.title')}>
      <ContactPicker isChoosingDebtor={onChoose !== undefined} onSubmit={submitChoices} />
    </BottomSheet>
  );
}
