import type { Currency } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from './CurrencySheet';
import { SelectField } from './SelectField';
import { useOverlay } from '../ui/overlays/useOverlay';

interface CurrencyFieldProps {
  value: Currency;
  onSelect: (currency: Currency) => void;
}

export function CurrencyField({ value, onSelect }: CurrencyFieldProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, openSheet] = useOverlay();

  return (
    <>
      <SelectField label={t('money.currency')} text={value} onPress={openSheet} />
      <CurrencySheet {...sheet} title={t('money.currency')} value={value} onSelect={onSelect} />
    </>
  );
}
