import {
  type Debt,
  formatAmount,
  getAmountDueMinor,
  getLanguageOfLocale,
  getNextDueDate,
} from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { formatCalendarDate } from '../../../shared/i18n/formatDateTime';
import { getLocale } from '../../../shared/i18n/getLocale';
import { selectDebtor, selectUser } from '../../../shared/offline/account/accountSelectors';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';

/** Returns a function that formats the reminder text of `debt` in the debtor's language. */
export function useReminderText(debt: Debt): (link: string | null) => string {
  const { t } = useTranslation();
  const { deviceRegion } = useServices();
  const { today } = useLocalTime();
  const user = useAppSelector(selectUser);
  const debtor = useAppSelector((state) => selectDebtor(state, debt.debtorId));
  const language = debtor?.language ?? getLanguageOfLocale(user.locale);
  const locale = getLocale(language, deviceRegion);

  return (link) => {
    const text = t('debts.share.text', {
      lng: language,
      name: debt.debtorName,
      title: debt.title,
      amount: formatAmount(getAmountDueMinor(debt, today), debt.currency, locale),
      date: formatCalendarDate(getNextDueDate(debt), today, locale),
    });
    return link ? `${text} ${t('debts.share.linkText', { lng: language, link })}` : text;
  };
}
