import { CURRENCIES, type Currency } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OverlayState } from '../ui/overlays/Overlay';
import { PickerSheet } from '../ui/overlays/PickerSheet';

const COMMON_CURRENCIES: readonly Currency[] = ['EUR', 'USD', 'GBP'];

interface CurrencySheetProps extends OverlayState {
  title: string;
  value: Currency;
  onSelect: (currency: Currency) => void;
}

export function CurrencySheet({ value, ...sheetProps }: CurrencySheetProps): ReactNode {
  const { t } = useTranslation();
  const orderedCurrencies = new Set([value, ...COMMON_CURRENCIES, ...CURRENCIES]);
  const options = Array.from(orderedCurrencies, (currency) => ({
    id: currency,
    title: currency,
    subtitle: t(`money.currencyNames.${currency}`),
  }));

  return (
    <PickerSheet
      {...sheetProps}
      searchLabel={t('money.searchCurrencies')}
      options={options}
      selectedId={value}
    />
  );
}
