import type { Currency } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useTheme } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Column, Row } from '../../../shared/ui/Stack';

export const CHART_SERIES_NAMES = ['lent', 'repaid'] as const;
export const CHART_SERIES_COLORS = { lent: 'info', repaid: 'success' } as const;
const PLOT_HEIGHT = 88;

interface MonthBarsProps {
  /** `lent` and `repaid` are in minor units of `currency`. */
  month: { name: string; lent: number; repaid: number };
  currency: Currency;
  /** The amount that is drawn at `PLOT_HEIGHT`. */
  maxMinor: number;
}

export function MonthBars({ month, currency, maxMinor }: MonthBarsProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { formatMoney } = useFormatters();

  return (
    <Column
      isFlexible
      gap="xs"
      accessible
      role="img"
      aria-label={t('home.chart.month', {
        month: month.name,
        lent: formatMoney(month.lent, currency),
        repaid: formatMoney(month.repaid, currency),
      })}
    >
      <Row gap="xs" style={styles.plot}>
        {CHART_SERIES_NAMES.map((series) => (
          <View
            key={series}
            style={[
              styles.bar,
              {
                height: (PLOT_HEIGHT * month[series]) / maxMinor,
                backgroundColor:
                  palette[month[series] > 0 ? CHART_SERIES_COLORS[series] : 'outline'],
              },
            ]}
          />
        ))}
      </Row>
      <AppText variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1.2}>
        {month.name}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'center' },
  bar: { width: 12, minHeight: 2, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
});
