import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectAccount } from '../../../shared/offline/account/accountSelectors';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import { useAppSelector } from '../../../shared/store/storeHooks';
import type { FormatContext } from '../../activity/model/formatFields';

export function useFormatContext(write: QueuedWrite): FormatContext {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { debtors, user } = useAppSelector(selectAccount);
  const newDebtors = ('debtors' in write && write.debtors) || [];

  return {
    ...formatters,
    t,
    debtors: { ...debtors, ...Object.fromEntries(newDebtors.map((debtor) => [debtor.id, debtor])) },
    currency: write.subject.amount?.currency ?? user.homeCurrency,
  };
}
