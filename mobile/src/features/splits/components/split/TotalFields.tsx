import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AmountField } from '../../../../shared/forms/AmountField';
import { CurrencyField } from '../../../../shared/forms/CurrencyField';
import { SPACING } from '../../../../shared/theme/metrics';
import { Column, Row } from '../../../../shared/ui/Stack';
import type { TotalForm } from '../../hooks/useTotalForm';
import { hasInput, type SplitState } from '../../model/splitState';

/** The currency field wraps to the next line when the total field would be narrower than this. */
const MIN_TOTAL_WIDTH = 184;

interface TotalFieldsProps {
  form: TotalForm;
  state: SplitState;
}

export function TotalFields({ form, state }: TotalFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { currency } = state.split;

  return (
    <Row gap="md" isWrapping style={styles.row}>
      <Column style={[styles.total, { flexBasis: MIN_TOTAL_WIDTH * fontScale }]}>
        <AmountField
          control={form.control}
          name="amountText"
          label={t('splits.total')}
          currency={currency}
          autoFocus={!hasInput(state)}
        />
      </Column>
      <Column style={styles.currency}>
        <CurrencyField value={currency} onSelect={form.selectCurrency} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', padding: SPACING.lg },
  total: { flexGrow: 20, flexShrink: 1 },
  currency: { flexGrow: 1 },
});
