import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { SplitProps } from './SplitProps';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { SPACING } from '../../../../shared/theme/metrics';
import { AppText } from '../../../../shared/ui/AppText';
import { Badge } from '../../../../shared/ui/Badge';
import { Button } from '../../../../shared/ui/controls/Button';
import { Toggle } from '../../../../shared/ui/controls/Toggle';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { showToast } from '../../../../shared/ui/feedback/showToast';
import { useConfirmation } from '../../../../shared/ui/overlays/useConfirmation';
import { Column, Row } from '../../../../shared/ui/Stack';
import { useParticipantName } from '../../hooks/useParticipantName';
import { computeShares } from '../../model/computeShares';
import { getDifferenceMinor, getTotalMinor, LENDER_ID, sumAmounts } from '../../model/receiptSplit';

interface SplitFooterProps extends SplitProps {
  onContinue: () => void;
}

/** The running shares, and the button that leads to the review. */
export function SplitFooter({ split, onChange, onContinue }: SplitFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const requestConfirmation = useConfirmation();
  const getName = useParticipantName();
  const shares = computeShares(split);
  const hasDebt = shares.some(
    (share) => share.participantId !== LENDER_ID && share.amountMinor > 0,
  );
  const differenceMinor = split.mode === 'items' ? getDifferenceMinor(split) : 0;
  const differenceLabel = t('receipts.shareDifference', {
    amount: formatMoney(differenceMinor, split.currency),
  });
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
      {differenceMinor !== 0 && (
        <Row>
          <Column isFlexible>
            <AppText variant="strongSmall">{differenceLabel}</AppText>
          </Column>
          <Toggle
            label={differenceLabel}
            isOn={split.sharesDifference}
            onChange={(sharesDifference) => onChange({ ...split, sharesDifference })}
          />
        </Row>
      )}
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
