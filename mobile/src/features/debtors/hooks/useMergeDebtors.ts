import {
  type Channel,
  CHANNELS,
  type Debtor,
  type DebtorRecords,
  formatPhoneNumber,
  listReplacedChannels,
  mergeDebtorFields,
  sumUnpaidDebts,
} from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { getDebtorRecords } from '../../../shared/offline/account/account';
import {
  selectAccount,
  selectDebtsOfDebtor,
} from '../../../shared/offline/account/accountSelectors';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { useAppStore } from '../../../shared/store/storeHooks';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import { getShownDebtorValues } from '../model/getShownDebtorValues';

function listAddresses({ email, phone }: Debtor, channels: readonly Channel[]): string[] {
  const addresses = { email, sms: phone && formatPhoneNumber(phone) };
  return channels.flatMap((channel) => addresses[channel] ?? []);
}

/** Returns a function that summarizes the merge of `sourceDebtorId` into `debtor`, and asks first. */
export function useMergeDebtors(debtor: Debtor): (sourceDebtorId: string) => void {
  const { t } = useTranslation();
  const { formatBalances } = useFormatters();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const submitWrite = useSubmitWrite();

  function summarizeResult(source: DebtorRecords, mergedDebtor: Debtor): string {
    const balances = sumUnpaidDebts([
      ...selectDebtsOfDebtor(store.getState(), debtor.id),
      ...source.debts,
    ]);
    const amount = formatBalances(balances);
    const lines = [
      source.debts.length > 0 && t('debtors.merge.debts', { count: source.debts.length }),
      source.series.length > 0 && t('debtors.merge.series', { count: source.series.length }),
      amount ? t('debtors.merge.balance', { amount }) : t('debtors.owesNothing'),
      ...listAddresses(mergedDebtor, CHANNELS),
    ];

    return [
      t('debtors.merge.message', { name: debtor.name }),
      ...lines.flatMap((line) => (line ? [`• ${line}`] : [])),
    ].join('\n');
  }

  function composeMergeWarning(source: Debtor, mergedDebtor: Debtor): string {
    const addresses = listAddresses(source, listReplacedChannels(source, mergedDebtor)).join(', ');
    const warning = t('debtors.merge.warning', { source: source.name });
    return addresses ? `${t('debtors.merge.dropped', { addresses })} ${warning}` : warning;
  }

  return (sourceDebtorId) => {
    const source = getDebtorRecords(selectAccount(store.getState()), sourceDebtorId);
    const mergedDebtor = mergeDebtorFields(debtor, source.debtor);

    requestConfirmation({
      title: t('debtors.merge.title', { source: source.debtor.name, name: debtor.name }),
      message: summarizeResult(source, mergedDebtor),
      warning: composeMergeWarning(source.debtor, mergedDebtor),
      confirmLabel: t('debtors.merge.confirm'),
      onConfirm: () =>
        submitWrite({
          type: 'mergeDebtors',
          recordId: debtor.id,
          sourceDebtorId,
          expected: getShownDebtorValues(debtor),
          sourceExpected: getShownDebtorValues(source.debtor),
        }),
    });
  };
}
