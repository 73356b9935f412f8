import type { LedgerEntry, Payment } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectAccount } from '../../../shared/offline/account/accountSelectors';
import type { RootState } from '../../../shared/store/rootState';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { joinDetails } from '../../../shared/text/joinDetails';
import { AppText } from '../../../shared/ui/AppText';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { RowText } from '../../../shared/ui/lists/RowText';
import { usePaymentTexts } from '../../debts/hooks/usePaymentTexts';
import { PAYMENT_KIND_APPEARANCE } from '../../debts/model/paymentKinds';

const DEBT_ENTRY_APPEARANCE = {
  debt: { icon: 'arrow-up-outline', tone: 'neutral' },
  cancellation: { icon: 'close', tone: 'neutral' },
} as const;

interface LedgerRowProps {
  entry: LedgerEntry;
  onPress: (entry: LedgerEntry) => void;
}

function selectIsEntryPending(state: RootState, entry: LedgerEntry): boolean {
  const { debts, payments } = state.cache.records;
  switch (entry.type) {
    case 'debt':
      return !(entry.id in debts);
    case 'cancellation':
      return debts[entry.debt.id]?.status !== 'cancelled';
    case 'payment':
      return entry.lumpSum.payments.some(({ id }) => !(id in payments));
  }
}

export function LedgerRow({ entry, onPress }: LedgerRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDay } = useFormatters();
  const { describeKind } = usePaymentTexts();
  const debts = useAppSelector((state) => selectAccount(state).debts);
  const isPending = useAppSelector((state) => selectIsEntryPending(state, entry));

  const isPayment = entry.type === 'payment';
  const appearance = isPayment
    ? PAYMENT_KIND_APPEARANCE[entry.lumpSum.kind]
    : DEBT_ENTRY_APPEARANCE[entry.type];
  const sign = entry.amountMinor < 0 ? '−' : '+';

  function describeCoveredDebts(payments: Payment[]): string | undefined {
    const titles = payments.map(({ debtId }) => debts[debtId]?.title);
    return titles.length > 1 ? t('activity.debtCount', { count: titles.length }) : titles[0];
  }

  return (
    <ListRow onPress={() => onPress(entry)}>
      {isPending ? <IconTile icon="time-outline" tone="neutral" /> : <IconTile {...appearance} />}
      <RowText
        title={isPayment ? t(`payments.kinds.${entry.lumpSum.kind}`) : entry.debt.title}
        subtitle={isPayment ? describeCoveredDebts(entry.lumpSum.payments) : null}
        caption={joinDetails([
          formatRelativeDay(entry.date),
          entry.type === 'cancellation' && t('debts.statuses.cancelled'),
          isPayment && entry.lumpSum.kind === 'money' && describeKind(entry.lumpSum),
          isPending && t('sync.pending'),
        ])}
      >
        <AppText
          variant="smallAmount"
          color={appearance.tone === 'neutral' ? 'text' : appearance.tone}
        >
          {sign + formatMoney(Math.abs(entry.amountMinor), entry.currency)}
        </AppText>
        <AppText variant="subtitle" color="secondaryText" maxFontSizeMultiplier={1.4}>
          {t('debtors.ledger.balance', { amount: formatMoney(entry.balanceMinor, entry.currency) })}
        </AppText>
      </RowText>
    </ListRow>
  );
}
