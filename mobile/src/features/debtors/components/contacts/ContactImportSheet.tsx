import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactPicker } from './ContactPicker';
import { useAppDispatch } from '../../../../shared/store/storeHooks';
import { showToast } from '../../../../shared/ui/feedback/showToast';
import { BottomSheet } from '../../../../shared/ui/overlays/BottomSheet';
import type { OverlayState } from '../../../../shared/ui/overlays/Overlay';
import { type ContactChoice, importContacts } from '../../model/importContacts';

interface ContactImportSheetProps extends OverlayState {
  /** Receives the new or existing debtor when exactly one contact was chosen. */
  onChoose?: (debtorId: string) => void;
}

export function ContactImportSheet({ onChoose, ...sheet }: ContactImportSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function submitChoices(choices: ContactChoice[]): void {
    const { debtorIds, createdCount } = dispatch(importContacts(choices));
    if (debtorIds.length < choices.length) {
      showToast({ tone: 'error', message: t('sync.queueFull') });
      return;
    }

    sheet.onClose();
    if (onChoose && debtorIds[0] && debtorIds.length === 1) {
      onChoose(debtorIds[0]);
    } else if (createdCount > 0) {
      showToast({ tone: 'success', message: t('contacts.added', { count: createdCount }) });
    }
  }

  return (
    <BottomSheet {...sheet} hasFixedHeight title={t('contacts.title')}>
      <ContactPicker isChoosingDebtor={onChoose !== undefined} onSubmit={submitChoices} />
    </BottomSheet>
  );
}
