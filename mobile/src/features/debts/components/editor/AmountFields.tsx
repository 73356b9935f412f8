import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountField } from '../../../../shared/forms/AmountField';
import { CurrencyField } from '../../../../shared/forms/CurrencyField';
import { Column, Row } from '../../../../shared/ui/Stack';
import type { DebtForm } from '../../hooks/useDebtForm';

interface AmountFieldsProps {
  form: DebtForm;
  autoFocus?: boolean;
  isCurrencyFixed?: boolean;
}

export function AmountFields({
  form: { control },
  autoFocus,
  isCurrencyFixed,
}: AmountFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value: currency, onChange } = useController({
    control,
    name: 'currency',
    rules: { deps: 'amountText' },
  }).field;

  return (
    <Row gap="md" style={styles.row}>
      <Column isFlexible>
        <AmountField
          control={control}
          name="amountText"
          label={isCurrencyFixed ? t('money.amountIn', { currency }) : t('money.amount')}
          currency={currency}
          autoFocus={autoFocus}
        />
      </Column>
      {!isCurrencyFixed && <CurrencyField value={currency} onSelect={onChange} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
