import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { SPACING } from '../../../../shared/theme/metrics';
import { Badge } from '../../../../shared/ui/Badge';
import { Button } from '../../../../shared/ui/controls/Button';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { showToast } from '../../../../shared/ui/feedback/showToast';
import { useConfirmation } from '../../../../shared/ui/overlays/useConfirmation';
import { useParticipantName } from '../../hooks/useParticipantName';
import { computeShares } from '../../model/computeShares';
import { getTotalMinor, LENDER_ID, sumAmounts, type ReceiptSplit } from '../../model/receiptSplit';

interface SplitFooterProps {
  split: ReceiptSplit;
  onContinue: () => void;
}

/** The running shares, and the button that leads to the review. */
export function SplitFooter({ split, onContinue }: SplitFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const requestConfirmation = useConfirmation();
  const getName = useParticipantName();
  const shares = computeShares(split);
  const hasDebt = shares.some(
    (share) => share.participantId !== LENDER_ID && share.amountMinor > 0,
  );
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
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.shares}
      >
        {shares.map(({ participantId, amountMinor }) => (
          <Badge
            key={participantId}
            tone="accent"
            label={joinDetails([getName(participantId), formatMoney(amountMinor, split.currency)])}
          />
        ))}
      </ScrollView>
      <Button label={t('receipts.review')} onPress={requestReview} />
    </>
  );
}

const styles = StyleSheet.create({
  shares: { gap: SPACING.xs },
});
