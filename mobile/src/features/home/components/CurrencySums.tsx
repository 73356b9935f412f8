import type { Balance } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Badge } from '../../../shared/ui/Badge';
import { Card } from '../../../shared/ui/Card';
import { useIsNarrowScreen } from '../../../shared/ui/layout/useIsNarrowScreen';
import { Row } from '../../../shared/ui/Stack';

/** The overlap of this card and `BalanceCard`, in points. */
export const CARD_OVERLAP = 32;

export function CurrencySums({ balances }: { balances: Balance[] }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useTheme().palette.surface;
  const { formatMoney } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Card style={[styles.card, { backgroundColor }]}>
      {balances.map(({ currency, amountMinor }) => (
        <Row key={currency} accessible isWrapping style={styles.row}>
          <Badge tone="neutral" label={currency} />
          {!isNarrowScreen && (
            <AppText variant="small" color="secondaryText" numberOfLines={1} style={styles.name}>
              {t(`money.currencyNames.${currency}`)}
            </AppText>
          )}
          <AppText variant="mediumAmount" color="accentText" style={styles.amount}>
            {formatMoney(amountMinor, currency)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: -CARD_OVERLAP, gap: SPACING.md },
  row: { rowGap: 0 },
  amount: { marginLeft: 'auto' },
  name: { flex: 1 },
});
