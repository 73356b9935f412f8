import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDateTime } from '../../../shared/i18n/formatDateTime';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useLocale } from '../../../shared/i18n/useLocale';
import {
  selectAccount,
  selectOmittedBalances,
} from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useTheme } from '../../../shared/theme/theme';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { SectionTitle } from '../../../shared/ui/SectionTitle';
import { Column, Row } from '../../../shared/ui/Stack';
import { useConversion } from '../hooks/useConversion';
import { sumByMonth } from '../model/monthlyTotals';

const SERIES_NAMES = ['lent', 'repaid'] as const;
const SERIES_COLORS = { lent: 'info', repaid: 'success' } as const;
const PLOT_HEIGHT = 88;

/** Lent against repaid per month. It is hidden while a rate or a record is missing. */
export function RepaymentChart(): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const locale = useLocale();
  const { today } = useLocalTime();
  const { formatMoney } = useFormatters();
  const account = useAppSelector(selectAccount);
  const omittedBalances = useAppSelector(selectOmittedBalances);
  const totals = useMemo(() => sumByMonth(account, today), [account, today]);
  const conversion = useConversion(totals.flatMap(({ lent, repaid }) => [...lent, ...repaid]));

  if (conversion.status !== 'available' || omittedBalances) {
    return null;
  }
  const months = totals.map(({ firstDay, lent, repaid }) => ({
    name: formatDateTime(firstDay, 'month', locale),
    lent: conversion.convertToHomeMinor(lent),
    repaid: conversion.convertToHomeMinor(repaid),
  }));
  const maxMinor = Math.max(1, ...months.flatMap(({ lent, repaid }) => [lent, repaid]));

  function formatHomeAmount(amountMinor: number): string {
    return formatMoney(amountMinor, account.user.homeCurrency);
  }

  return (
    <>
      <SectionTitle icon="bar-chart-outline" title={t('home.chart.title')} />
      <Card>
        <Row gap="lg" isWrapping>
          {SERIES_NAMES.map((series) => (
            <Column key={series} accessible style={styles.legendItem}>
              <AppText variant="label" color={SERIES_COLORS[series]}>
                {t(`home.chart.${series}`)}
              </AppText>
              <AppText
                variant="mediumAmount"
                maxFontSizeMultiplier={1.4}
                color={SERIES_COLORS[series]}
              >
                {formatHomeAmount(months.reduce((sum, month) => sum + month[series], 0))}
              </AppText>
            </Column>
          ))}
        </Row>
        <Row gap="xs">
          {months.map((month) => (
            <Column
              key={month.name}
              isFlexible
              gap="xs"
              accessible
              role="img"
              aria-label={t('home.chart.month', {
                month: month.name,
                lent: formatHomeAmount(month.lent),
                repaid: formatHomeAmount(month.repaid),
              })}
            >
              <Row gap="xs" style={styles.plot}>
                {SERIES_NAMES.map((series) => (
                  <View
                    key={series}
                    style={[
                      styles.bar,
                      {
                        height: (PLOT_HEIGHT * month[series]) / maxMinor,
                        backgroundColor:
                          palette[month[series] > 0 ? SERIES_COLORS[series] : 'outline'],
                      },
                    ]}
                  />
                ))}
              </Row>
              <AppText
                variant="caption"
                color="secondaryText"
                isCentered
                maxFontSizeMultiplier={1.2}
              >
                {month.name}
              </AppText>
            </Column>
          ))}
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  legendItem: { flexGrow: 1 },
  plot: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'center' },
  bar: { width: 12, minHeight: 2, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
});
