import { type Currency, formatDecimalAmount, parseAmount } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { createAmountMask, formatAmountText } from './amountText';
import { TextField, type TextFieldProps } from './TextField';
import { Calculator } from '../calculator/Calculator';
import { useInputLocale } from '../i18n/useInputLocale';
import { INPUT_BUTTON_STYLE } from '../theme/metrics';
import { FONT_FAMILIES } from '../theme/typography';
import { Dialog } from '../ui/overlays/Dialog';
import { useOverlay } from '../ui/overlays/useOverlay';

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
  const { t } = useTranslation();
  const locale = useInputLocale();
  const [calculator, openCalculator] = useOverlay();
  const { value, onChange } = useController({
    control: fieldProps.control,
    name: fieldProps.name,
  }).field;
  const amount = parseAmount(value, currency, locale);

  function insertAmount(amountMinor: number): void {
    calculator.onClose();
    onChange(formatAmountText(amountMinor, currency, locale));
  }

  return (
    <>
      <TextField
        {...fieldProps}
        inputMode="decimal"
        placeholder={formatAmountText(0, currency, locale)}
        mask={createAmountMask}
        maxFontSizeMultiplier={1.4}
        right={
          <TextInput.Icon
            icon="calculator-outline"
            accessibilityLabel={t('money.calculator.title')}
            forceTextInputFocus={false}
            onPress={openCalculator}
            style={INPUT_BUTTON_STYLE}
          />
        }
        style={styles.input}
        contentStyle={styles.content}
      />
      <Dialog {...calculator} hasCloseButton title={t('money.calculator.title')}>
        <Calculator
          initialExpression={amount.ok ? formatDecimalAmount(amount.amountMinor, currency) : ''}
          currency={currency}
          onInsert={insertAmount}
        />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 20 },
  content: { fontFamily: FONT_FAMILIES.bold },
});
