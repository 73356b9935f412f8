import { CURRENCIES, type Currency } from '@dueleaf/domain';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { de } from '../i18n/de';
import { en } from '../i18n/en';
import { es } from '../i18n/es';
import { selectBalances, selectUser } from '../offline/account/accountSelectors';
import { useAppSelector } from '../store/storeHooks';
import type { OverlayState } from '../ui/overlays/Overlay';
import { PickerSheet } from '../ui/overlays/PickerSheet';

const COMMON_CURRENCIES: readonly Currency[] = ['EUR', 'USD', 'GBP'];

interface CurrencySheetProps extends OverlayState {
  title: string;
  value: Currency;
  onSelect: (currency: Currency) => void;
}

/** Lists the lender's own currencies first. Search matches the name in every language. */
export function CurrencySheet({ value, ...sheetProps }: CurrencySheetProps): ReactNode {
  const { t } = useTranslation();
  const { homeCurrency } = useAppSelector(selectUser);
  const balances = useAppSelector(selectBalances);

  const options = useMemo(() => {
    const ownCurrencies = [homeCurrency, value, ...balances.map(({ currency }) => currency)];
    const orderedCurrencies = new Set([...ownCurrencies, ...COMMON_CURRENCIES, ...CURRENCIES]);
    return Array.from(orderedCurrencies, (currency) => ({
      id: currency,
      title: currency,
      subtitle: t(`money.currencyNames.${currency}`),
      keywords: [en, es, de].map(({ money }) => money.currencyNames[currency]).join(' '),
    }));
  }, [homeCurrency, value, balances, t]);

  return (
    <PickerSheet
      {...sheetProps}
      searchLabel={t('money.searchCurrencies')}
      options={options}
      selectedId={value}
    />
  );
}
