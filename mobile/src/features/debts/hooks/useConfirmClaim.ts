import { closesDebt, type Debt } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useClaimWarnings } from './useClaimWarnings';
import { usePaymentNoticeLabel } from './usePaymentNoticeLabel';
import { usePaymentTexts } from './usePaymentTexts';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import type { ClaimSummary } from '../model/claimSummary';
import { getShownBalance, getShownReplies } from '../model/shownValues';

/** Returns a function that says what confirming `claim` records, and then records exactly that. */
export function useConfirmClaim(
  debt: Debt,
  claim: ClaimSummary,
  onAlreadyRecorded: () => void,
): () => void {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatters();
  const { formatTitles } = usePaymentTexts();
  const { getToday } = useLocalTime();
  const requestConfirmation = useConfirmation();
  const submitWrite = useSubmitWrite();
  const warnings = useClaimWarnings(debt, claim);
  const { shares, confirmedMinor, matchingPayment } = claim;
  const noticeLabel = usePaymentNoticeLabel(shares.map((share) => share.debt));
  const name = debt.debtorName;
  const amount = formatMoney(confirmedMinor, debt.currency);

  function describeResult(): string {
    const closedDebts = shares.filter(closesDebt).map((share) => share.debt);

    if (closedDebts.length === 0) {
      return t('debts.dialogs.confirmPart', { name, amount });
    }
    return shares.length === 1
      ? t('debts.dialogs.confirm.message', { name, amount })
      : t('debts.dialogs.confirmSeveral', { name, amount, titles: formatTitles(closedDebts) });
  }

  function submitConfirmation(notifyDebtor: boolean): void {
    submitWrite({
      type: 'changeDebtStatus',
      recordId: debt.id,
      action: 'confirm',
      claimedAt: debt.claimedAt,
      paidDate: getToday(),
      notifyDebtor,
      expected: { ...getShownBalance(debt), ...getShownReplies(debt) },
      expectedTotalMinor: debt.claimTotalMinor === null ? undefined : confirmedMinor,
    });
  }

  return () =>
    requestConfirmation({
      title: t('debts.dialogs.confirm.title'),
      message: describeResult(),
      warning: warnings.length > 0 ? warnings.join('\n\n') : undefined,
      confirmLabel: t('debts.dialogs.confirm.confirm'),
      cancelLabel: t('debts.dialogs.goBack'),
      checkboxLabel: noticeLabel,
      onConfirm: ({ isChecked }) => submitConfirmation(isChecked),
      ...(matchingPayment && {
        title: t('debts.dialogs.secondPayment.title'),
        message: t('debts.dialogs.secondPayment.message', {
          amount: formatMoney(matchingPayment.amountMinor, matchingPayment.currency),
          date: formatDay(matchingPayment.paidDate),
          result: describeResult(),
        }),
        confirmLabel: t('debts.dialogs.secondPayment.confirm'),
        alternative: { label: t('debts.dialogs.secondPayment.same'), onConfirm: onAlreadyRecorded },
      }),
    });
}
