import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AmountField } from '../../../../shared/forms/AmountField';
import { CurrencyField } from '../../../../shared/forms/CurrencyField';
import { Column, Row } from '../../../../shared/ui/Stack';
import type { DebtForm } from '../../hooks/useDebtForm';

/** The currency field wraps to the next line when the amount field would be narrower than this. */
const MIN_AMOUNT_WIDTH = 184;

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
  const { fontScale } = useWindowDimensions();
  const { value: currency, onChange } = useController({
    control,
    name: 'currency',
    rules: { deps: 'amountText' },
  }).field;

  return (
    <Row gap="md" isWrapping style={styles.row}>
      <Column style={[styles.amount, { flexBasis: MIN_AMOUNT_WIDTH * fontScale }]}>
        <AmountField
          control={control}
          name="amountText"
          label={isCurrencyFixed ? t('money.amountIn', { currency }) : t('money.amount')}
          currency={currency}
          autoFocus={autoFocus}
        />
      </Column>
      {!isCurrencyFixed && (
        <Column style={styles.currency}>
          <CurrencyField value={currency} onSelect={onChange} />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  amount: { flexGrow: 20, flexShrink: 1 },
  currency: { flexGrow: 1 },
});
