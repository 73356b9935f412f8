import { type Currency, getDecimalSeparator } from '@dueleaf/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { appendKey, evaluateExpression, isOperator } from './expression';
import { useFormatters } from '../i18n/useFormatters';
import { useInputLocale } from '../i18n/useInputLocale';
import { CONTROL_HEIGHT, RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/controls/Button';
import { Tappable } from '../ui/controls/Tappable';
import { Icon } from '../ui/Icon';
import { LargeAmount } from '../ui/LargeAmount';
import { Column, Row } from '../ui/Stack';

const KEY_ROWS = [
  ['7', '8', '9', '÷'],
  ['4', '5', '6', '×'],
  ['1', '2', '3', '−'],
  ['.', '0', 'backspace', '+'],
];

interface CalculatorProps {
  initialExpression: string;
  currency: Currency;
  onInsert: (amountMinor: number) => void;
}

export function Calculator({ initialExpression, currency, onInsert }: CalculatorProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { formatMoney } = useFormatters();
  const separator = getDecimalSeparator(useInputLocale());
  const [expression, setExpression] = useState(initialExpression);
  const amountMinor = evaluateExpression(expression, currency);

  function renderKey(key: string): ReactNode {
    const style = [
      styles.key,
      { backgroundColor: isOperator(key) ? palette.accentContainer : palette.pressed },
    ];

    return key === 'backspace' ? (
      <Tappable
        key={key}
        isRepeatable
        aria-label={t('money.calculator.backspace')}
        onPress={() => setExpression((text) => text.slice(0, -1))}
        onLongPress={() => setExpression('')}
        style={style}
      >
        <Icon name="backspace-outline" size={24} color="text" />
      </Tappable>
    ) : (
      <Tappable
        key={key}
        isRepeatable
        onPress={() => setExpression((text) => appendKey(text, key))}
        style={style}
      >
        <AppText variant="sectionTitle" color={isOperator(key) ? 'accentText' : 'text'}>
          {key.replace('.', separator)}
        </AppText>
      </Tappable>
    );
  }

  return (
    <>
      <Column style={styles.display}>
        <AppText color="secondaryText">{expression.replaceAll('.', separator) || '0'}</AppText>
        <LargeAmount
          text={amountMinor === null && expression ? '–' : formatMoney(amountMinor ?? 0, currency)}
          color={amountMinor === null ? 'secondaryText' : 'text'}
        />
      </Column>
      <Column gap="sm">
        {KEY_ROWS.map((keys) => (
          <Row key={keys.join()}>{keys.map(renderKey)}</Row>
        ))}
      </Column>
      <Button
        label={t('money.calculator.insert')}
        isDisabled={amountMinor === null}
        onPress={() => amountMinor && onInsert(amountMinor)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'flex-end' },
  key: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
