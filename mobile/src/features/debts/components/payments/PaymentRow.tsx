import { type Debt, isUnpaidStatus, type Payment } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { AppText } from '../../../../shared/ui/AppText';
import { SquareButton } from '../../../../shared/ui/controls/SquareButton';
import { IconTile } from '../../../../shared/ui/IconTile';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { Column } from '../../../../shared/ui/Stack';
import { useDeletePayments } from '../../hooks/useDeletePayments';
import { usePaymentTexts } from '../../hooks/usePaymentTexts';
import { PAYMENT_KIND_APPEARANCE } from '../../model/paymentKinds';

export function PaymentRow({ payment, debt }: { payment: Payment; debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDay } = useFormatters();
  const { describeKind } = usePaymentTexts();
  const deletePayments = useDeletePayments();
  const isPending = useAppSelector((state) => !(payment.id in state.cache.records.payments));
  const amount = formatMoney(payment.amountMinor, payment.currency);
  const appearance = PAYMENT_KIND_APPEARANCE[payment.kind];

  return (
    <ListRow>
      {isPending ? <IconTile icon="time-outline" tone="neutral" /> : <IconTile {...appearance} />}
      <Column isFlexible>
        <AppText variant="smallAmount" color={isPending ? 'secondaryText' : appearance.tone}>
          {amount}
        </AppText>
        <AppText variant="subtitle" color="secondaryText">
          {joinDetails([
            formatRelativeDay(payment.paidDate),
            describeKind(payment),
            payment.note,
            isPending && t('sync.pending'),
          ])}
        </AppText>
      </Column>
      {isUnpaidStatus(debt.status) && (
        <SquareButton
          icon="trash-outline"
          label={t(`payments.deleteLabels.${payment.kind}`, { amount })}
          onPress={() => deletePayments([payment])}
        />
      )}
    </ListRow>
  );
}
