import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARD_OVERLAP, CurrencySums } from './CurrencySums';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectBalances, selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { RADIUS, SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import { LargeAmount } from '../../../shared/ui/LargeAmount';
import { Column, Row } from '../../../shared/ui/Stack';
import { useCurrencyConversion } from '../hooks/useCurrencyConversion';

export function BalanceCard(): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useTheme().palette.accent;
  const { formatMoney, formatDay } = useFormatters();
  const balances = useAppSelector(selectBalances);
  const { homeCurrency } = useAppSelector(selectUser);
  const conversion = useCurrencyConversion(balances);
  const hasSums = balances.some(({ currency }) => currency !== homeCurrency);

  return (
    <View testID="balance">
      <Column gap="xs" style={[styles.card, hasSums && styles.overlapped, { backgroundColor }]}>
        <Row>
          <Icon name="wallet-outline" size={18} color="onAccent" />
          <AppText variant="strongSmall" color="onAccent" role="heading" style={styles.heading}>
            {t('home.balance')}
          </AppText>
          {!hasSums && (
            <AppText variant="strongSmall" color="onAccent">
              {homeCurrency}
            </AppText>
          )}
        </Row>
        {conversion.status === 'available' ? (
          <LargeAmount
            color="onAccent"
            text={formatMoney(conversion.convertToHomeMinor(balances), homeCurrency)}
          />
        ) : (
          <AppText color="onAccent" style={styles.note}>
            {t(`home.conversion.${conversion.status}`, { homeCurrency })}
          </AppText>
        )}
        {conversion.status === 'available' && conversion.rateDate && (
          <AppText variant="subtitle" color="onAccent">
            {t('home.conversion.rateDate', { date: formatDay(conversion.rateDate) })}
          </AppText>
        )}
        {conversion.status === 'available' && conversion.excludedCurrencies.length > 0 && (
          <AppText variant="subtitle" color="onAccent">
            {t('home.conversion.excluded', {
              currencies: conversion.excludedCurrencies.join(', '),
            })}
          </AppText>
        )}
      </Column>
      {hasSums && <CurrencySums balances={balances} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
  overlapped: {
    paddingBottom: SPACING.md + CARD_OVERLAP,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  heading: { flex: 1 },
  note: { paddingVertical: 7 },
});
