import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareTiles } from './ShareTiles';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { Button } from '../../../../shared/ui/controls/Button';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { showToast } from '../../../../shared/ui/feedback/showToast';
import { useConfirmation } from '../../../../shared/ui/overlays/useConfirmation';
import { computeShares, isDebtShare } from '../../model/computeShares';
import { getTotalMinor, sumAmounts, type ReceiptSplit } from '../../model/receiptSplit';

interface SplitFooterProps {
  split: ReceiptSplit;
  onContinue: () => void;
}

export function SplitFooter({ split, onContinue }: SplitFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const requestConfirmation = useConfirmation();
  const shares = computeShares(split);
  const hasDebt = shares.some(isDebtShare);
  const mismatchMessage =
    sumAmounts(shares) !== getTotalMinor(split) &&
    t('receipts.mismatch.message', {
      assigned: formatMoney(sumAmounts(shares), split.currency),
      total: formatMoney(getTotalMinor(split), split.currency),
    });

  function requestReview(): void {
    if (!hasDebt) {
      showToast({ tone: 'error', message: t('receipts.noShares') });
    } else if (mismatchMessage) {
      requestConfirmation({
        title: t('receipts.mismatch.title'),
        message: mismatchMessage,
        confirmLabel: t('receipts.mismatch.confirm'),
        cancelLabel: t('debts.dialogs.goBack'),
        onConfirm: onContinue,
      });
    } else {
      onContinue();
    }
  }

  return (
    <>
      {hasDebt && mismatchMessage && <Notice tone="warning" message={mismatchMessage} />}
      {shares.length > 0 && <ShareTiles shares={shares} currency={split.currency} />}
      <Button label={t('receipts.review')} onPress={requestReview} />
    </>
  );
}
