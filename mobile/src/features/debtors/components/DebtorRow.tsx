import type { Currency, Debtor } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash.isequal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectDebtorBalances } from '../../../shared/offline/account/accountSelectors';
import { RecordAvatar } from '../../../shared/offline/components/RecordAvatar';
import { selectIsRecordPending } from '../../../shared/offline/queue/queueSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Badge } from '../../../shared/ui/Badge';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { RowText } from '../../../shared/ui/lists/RowText';
import { type Arrears, selectArrearsByDebtorId } from '../model/arrears';
import { formatMainAddress } from '../model/formatMainAddress';

const MAX_BALANCE_COUNT = 3;

export const DebtorRow = memo(function DebtorRow({ debtor }: { debtor: Debtor }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatBalances, formatDay } = useFormatters();
  const balances = useAppSelector((state) => selectDebtorBalances(state, debtor.id), isEqual);
  const arrears = useAppSelector((state) => selectArrearsByDebtorId(state)[debtor.id], isEqual);
  const isPending = useAppSelector((state) => selectIsRecordPending(state, debtor.id));

  function describeArrears({ dueDate, balances: overdueBalances }: Arrears): string {
    const date = formatDay(dueDate);
    const amount = formatBalances(overdueBalances);
    return isEqual(overdueBalances, balances)
      ? t('debtors.overdueSince', { date })
      : t('debts.row.arrears', { amount, date });
  }

  function isOverdueIn(currency: Currency): boolean {
    return arrears?.balances.some((balance) => balance.currency === currency) ?? false;
  }

  return (
    <ListRow onPress={() => navigation.navigate('DebtorDetail', { debtorId: debtor.id })}>
      <RecordAvatar name={debtor.name} isPending={isPending} />
      <RowText
        title={debtor.name}
        subtitle={arrears ? null : (formatMainAddress(debtor) ?? t('debtors.noAddress'))}
        caption={arrears && describeArrears(arrears)}
        captionColor="error"
      >
        {balances.slice(0, MAX_BALANCE_COUNT).map(({ amountMinor, currency }) => (
          <Badge
            key={currency}
            tone={isOverdueIn(currency) ? 'error' : 'accent'}
            icon={isOverdueIn(currency) ? 'alert-circle-outline' : undefined}
            variant="smallAmount"
            label={formatMoney(amountMinor, currency)}
          />
        ))}
        {balances.length > MAX_BALANCE_COUNT && (
          <Badge
            tone="neutral"
            label={t('debtors.moreCurrencies', { total: balances.length - MAX_BALANCE_COUNT })}
          />
        )}
        {balances.length === 0 && <Badge tone="neutral" label={t('debtors.owesNothing')} />}
      </RowText>
    </ListRow>
  );
});
