import type { Receipt } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import type { SplitFlow } from './useSplitFlow';
import { getFailureMessage } from '../../../shared/api/failureMessages';
import type { RequestResult } from '../../../shared/api/requestResult';
import type { LocalFile } from '../../../shared/services/files';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import { applyReceipt, hasTotalOrItems } from '../model/splitEdits';
import { hasPhoto, type SplitState } from '../model/splitState';

/** Returns a function that applies a scan. It asks before it replaces `totalMinor` or `items`. */
export function useFinishCapture({
  state,
  updateState,
}: SplitFlow): (image: LocalFile, result: RequestResult<Receipt>) => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  function reportFailure(reason: string, photo: Pick<SplitState, 'image' | 'receiptId'>): void {
    if (hasPhoto(state) && hasTotalOrItems(state.split)) {
      updateState({ scanErrorMessage: `${reason} ${t('splits.retakeFailed')}` });
    } else {
      updateState({ ...photo, scanErrorMessage: `${reason} ${t('splits.enterByHand')}` });
    }
  }

  return (image, { data: receipt, error }) => {
    const photo = { image, receiptId: receipt?.id };
    updateState({ step: 'split', scanErrorMessage: undefined });

    if (error) {
      reportFailure(getFailureMessage(error.code, t), photo);
      return;
    }

    const split = applyReceipt(state.split, receipt);
    if (!hasTotalOrItems(split)) {
      reportFailure(t('splits.unreadable'), photo);
      return;
    }

    const scanErrorMessage = receipt.totalMinor === null ? t('splits.noTotal') : undefined;
    const scanChanges = { ...photo, split, scanErrorMessage };
    if (!hasTotalOrItems(state.split)) {
      updateState(scanChanges);
      return;
    }

    requestConfirmation({
      title: t('splits.replace.title'),
      message: t('splits.replace.message'),
      confirmLabel: t('splits.replace.confirm'),
      onConfirm: () => updateState(scanChanges),
      alternative: { label: t('splits.replace.photoOnly'), onConfirm: () => updateState(photo) },
    });
  };
}
