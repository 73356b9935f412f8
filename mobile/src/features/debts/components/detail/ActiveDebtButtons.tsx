import { type Debt, isRemindedByLender } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../shared/ui/AppText';
import { Button } from '../../../../shared/ui/controls/Button';
import { ButtonRow } from '../../../../shared/ui/controls/ButtonRow';
import { BottomSheet } from '../../../../shared/ui/overlays/BottomSheet';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { useMarkPaid } from '../../hooks/useMarkPaid';
import { useSendNow, type Wording } from '../../hooks/useSendNow';
import { useShareActions } from '../../hooks/useShareActions';
import { RecordPaymentButton } from '../installments/RecordPaymentButton';
import { PaymentDialog } from '../payments/PaymentDialog';
import { SendNowPreview } from '../preview/SendNowPreview';

export function ActiveDebtButtons({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { markPaid, paymentDialog } = useMarkPaid(debt);
  const { shareReminder } = useShareActions(debt);
  const { disabledReason, isSending, sendNow } = useSendNow(debt);
  const [previewSheet, openPreviewSheet] = useOverlay();
  const isSentByLender = isRemindedByLender(debt);

  function handleSend(wording: Wording): void {
    previewSheet.onClose();
    sendNow(wording);
  }

  return (
    <>
      {disabledReason && !isSentByLender && (
        <AppText variant="subtitle" color="secondaryText" isCentered>
          {disabledReason}
        </AppText>
      )}
      <ButtonRow>
        {isSentByLender ? (
          <Button
            variant="outline"
            icon="share-outline"
            label={t('debts.share.label')}
            onPress={shareReminder}
          />
        ) : (
          <Button
            variant="outline"
            icon="paper-plane-outline"
            label={t('reminders.sendNow.label')}
            onPress={openPreviewSheet}
            isDisabled={disabledReason !== null}
            isLoading={isSending}
          />
        )}
        {debt.installmentPlan ? (
          <RecordPaymentButton debt={debt} />
        ) : (
          <Button icon="checkmark" label={t('debts.markPaid')} onPress={markPaid} />
        )}
      </ButtonRow>
      <BottomSheet {...previewSheet} title={t('reminders.message.title')}>
        <SendNowPreview debt={debt} disabledReason={disabledReason} onSend={handleSend} />
      </BottomSheet>
      <PaymentDialog {...paymentDialog} />
    </>
  );
}
