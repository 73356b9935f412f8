import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CHART_SERIES_COLORS, CHART_SERIES_NAMES, MonthBars } from './MonthBars';
import { formatDateTime } from '../../../shared/i18n/formatDateTime';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useLocale } from '../../../shared/i18n/useLocale';
import { selectAccount } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { SectionTitle } from '../../../shared/ui/SectionTitle';
import { Column, Row } from '../../../shared/ui/Stack';
import { usePaymentTexts } from '../../debts/hooks/usePaymentTexts';
import { useCurrencyConversion } from '../hooks/useCurrencyConversion';
import { sumByMonth } from '../model/monthlyTotals';

/** Charts the lent and repaid amounts per month. Renders nothing without an exchange rate. */
export function RepaymentChart(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { today } = useLocalTime();
  const { formatMoney } = useFormatters();
  const { describeKindSums } = usePaymentTexts();
  const account = useAppSelector(selectAccount);
  const totals = useMemo(() => sumByMonth(account, today), [account, today]);
  const conversion = useCurrencyConversion(
    totals.flatMap(({ lent, repaid, offset, forgiven }) => [
      ...lent,
      ...repaid,
      ...offset,
      ...forgiven,
    ]),
  );

  if (conversion.status !== 'available') {
    return null;
  }
  const months = totals.map(({ firstDay, lent, repaid }) => ({
    name: formatDateTime(firstDay, 'month', locale),
    lent: conversion.convertToHomeMinor(lent),
    repaid: conversion.convertToHomeMinor(repaid),
  }));
  const maxMinor = Math.max(1, ...months.flatMap(({ lent, repaid }) => [lent, repaid]));
  const { homeCurrency } = account.user;
  const nonMoneyText = describeKindSums(
    {
      money: 0,
      offset: conversion.convertToHomeMinor(totals.flatMap(({ offset }) => offset)),
      write_off: conversion.convertToHomeMinor(totals.flatMap(({ forgiven }) => forgiven)),
    },
    homeCurrency,
  );

  return (
    <>
      <SectionTitle icon="bar-chart-outline" title={t('home.chart.title')} />
      <Card>
        <Row gap="lg" isWrapping>
          {CHART_SERIES_NAMES.map((series) => (
            <Column key={series} accessible style={styles.legendItem}>
              <AppText variant="label" color={CHART_SERIES_COLORS[series]}>
                {t(`home.chart.${series}`)}
              </AppText>
              <AppText variant="mediumAmount" color={CHART_SERIES_COLORS[series]}>
                {formatMoney(
                  months.reduce((sum, month) => sum + month[series], 0),
                  homeCurrency,
                )}
              </AppText>
            </Column>
          ))}
        </Row>
        <Row gap="xs">
          {months.map((month) => (
            <MonthBars key={month.name} month={month} currency={homeCurrency} maxMinor={maxMinor} />
          ))}
        </Row>
        {nonMoneyText !== '' && (
          <AppText variant="subtitle" color="secondaryText">
            {t('home.chart.nonMoney', { details: nonMoneyText })}
          </AppText>
        )}
        {conversion.excludedCurrencies.length > 0 && (
          <AppText variant="subtitle" color="secondaryText">
            {t('home.conversion.excluded', {
              currencies: conversion.excludedCurrencies.join(', '),
            })}
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  legendItem: { flexGrow: 1 },
});
