import { type Debt, isOpenStatus } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { RepaymentProgress } from './payments/RepaymentProgress';
import { StatusBadge } from './StatusBadge';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectDebtor, selectLocalDate } from '../../../shared/offline/account/accountSelectors';
import { RecordAvatar } from '../../../shared/offline/components/RecordAvatar';
import { selectIsRecordPending } from '../../../shared/offline/queue/queueSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { joinDetails } from '../../../shared/text/joinDetails';
import { AppText } from '../../../shared/ui/AppText';
import { useIsLargeText } from '../../../shared/ui/layout/useIsLargeText';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { RowText } from '../../../shared/ui/lists/RowText';
import { useAttentionText } from '../hooks/useAttentionText';
import { useDebtCaption } from '../hooks/useDebtCaption';
import { ATTENTION_APPEARANCE, findAttentionReason } from '../model/attention';
import { getDisplayedAmountMinor } from '../model/debtAmounts';

interface DebtRowProps {
  debt: Debt;
  /** Omits the name and avatar, in a list of one debtor's debts. */
  isDebtorHidden?: boolean;
  /** Replaces the due date with the reason why the debt needs attention, if it has one. */
  hasAttentionReason?: boolean;
}

export const DebtRow = memo(function DebtRow({
  debt,
  isDebtorHidden,
  hasAttentionReason,
}: DebtRowProps): ReactNode {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const isPending = useAppSelector((state) => selectIsRecordPending(state, debt.id));
  const caption = useDebtCaption(debt);
  const describeReason = useAttentionText();
  const reason = useAppSelector((state) =>
    hasAttentionReason
      ? findAttentionReason(debt, selectDebtor(state, debt.debtorId), selectLocalDate(state))
      : null,
  );
  const isLargeText = useIsLargeText();

  return (
    <ListRow onPress={() => navigation.navigate('DebtDetail', { debtId: debt.id })}>
      {(isPending || !isDebtorHidden) && (
        <RecordAvatar name={debt.debtorName} isPending={isPending} />
      )}
      <RowText
        title={isDebtorHidden ? debt.title : debt.debtorName}
        subtitle={isDebtorHidden ? null : debt.title}
        caption={
          reason
            ? joinDetails([describeReason(reason, [debt]), debt.installmentPlan && caption])
            : caption
        }
        captionColor={reason ? ATTENTION_APPEARANCE[reason].tone : undefined}
      >
        <AppText
          variant="smallAmount"
          color={isOpenStatus(debt.status) && !isPending ? 'accentText' : 'secondaryText'}
        >
          {formatMoney(getDisplayedAmountMinor(debt), debt.currency)}
        </AppText>
        {!isLargeText && <RepaymentProgress debt={debt} />}
        <StatusBadge debt={debt} />
      </RowText>
    </ListRow>
  );
});
