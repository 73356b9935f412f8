import type { Currency } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { createAmountMask, formatAmountText } from './amountText';
import { TextField, type TextFieldProps } from './TextField';
import { useInputLocale } from '../i18n/useLocale';
import { FONT_FAMILIES } from '../theme/typography';

interface AmountFieldProps<Values extends FieldValues, Output> extends TextFieldProps<
  Values,
  Output
> {
  currency: Currency;
}

export function AmountField<Values extends FieldValues, Output>({
  currency,
  ...fieldProps
}: AmountFieldProps<Values, Output>): ReactNode {
  const locale = useInputLocale();

  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      placeholder={formatAmountText(0, currency, locale)}
      mask={createAmountMask}
      maxFontSizeMultiplier={1.4}
      style={styles.input}
      contentStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 22 },
  content: { fontFamily: FONT_FAMILIES.bold },
});
