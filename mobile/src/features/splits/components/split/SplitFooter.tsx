import {
  computeShares,
  getSplitTotalMinor,
  MAX_SPLIT_DEBT_COUNT,
  sumAmounts,
} from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareTiles } from './ShareTiles';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { Button } from '../../../../shared/ui/controls/Button';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { showToast } from '../../../../shared/ui/feedback/showToast';
import { useIsKeyboardVisible } from '../../../../shared/ui/layout/useIsKeyboardVisible';
import { useConfirmation } from '../../../../shared/ui/overlays/useConfirmation';
import type { SplitFlow } from '../../hooks/useSplitFlow';

interface SplitFooterProps {
  flow: SplitFlow;
  validateTotal: () => boolean;
}

export function SplitFooter({ flow, validateTotal }: SplitFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const requestConfirmation = useConfirmation();
  const isKeyboardVisible = useIsKeyboardVisible();

  const { split } = flow.state;
  const shares = computeShares(split);
  const totalMinor = getSplitTotalMinor(split);
  const hasDebt = sumAmounts(shares.debtorShares) > 0;
  const mismatchMessage =
    hasDebt &&
    shares.unassignedMinor !== 0 &&
    t('splits.mismatch.message', {
      assigned: formatMoney(totalMinor - shares.unassignedMinor, split.currency),
      total: formatMoney(totalMinor, split.currency),
    });

  function startReview(): void {
    flow.updateState({ step: 'review', scanErrorMessage: undefined });
  }

  function requestReview(): void {
    if (!validateTotal()) {
      showToast({ tone: 'error', message: t('common.checkFields') });
    } else if (!hasDebt) {
      showToast({ tone: 'error', message: t('splits.noShares') });
    } else if (shares.debtorShares.length > MAX_SPLIT_DEBT_COUNT) {
      showToast({
        tone: 'error',
        message: t('splits.tooManyPeople', { limit: MAX_SPLIT_DEBT_COUNT }),
      });
    } else if (mismatchMessage) {
      requestConfirmation({
        title: t('splits.mismatch.title'),
        message: mismatchMessage,
        confirmLabel: t('splits.mismatch.confirm'),
        cancelLabel: t('debts.dialogs.goBack'),
        onConfirm: startReview,
      });
    } else {
      startReview();
    }
  }

  return (
    <>
      {mismatchMessage && !isKeyboardVisible && <Notice tone="warning" message={mismatchMessage} />}
      {split.participantIds.length > 0 && <ShareTiles flow={flow} shares={shares} />}
      <Button label={t('splits.review')} onPress={requestReview} />
    </>
  );
}
