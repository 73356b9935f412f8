import { type Debt, listInstallments } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { RADIUS } from '../../../../shared/theme/metrics';
import { useTheme } from '../../../../shared/theme/theme';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { AppText } from '../../../../shared/ui/AppText';
import { Row } from '../../../../shared/ui/Stack';
import { listProgressSegments } from '../../model/installmentDisplay';

/** A plan with more installments than this has several in each segment. */
const MAX_SEGMENT_COUNT = 24;

export function InstallmentProgress({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { formatMoney } = useFormatters();
  const { today } = useLocalTime();
  const installments = listInstallments(debt);
  const unpaidCount = installments.filter(({ unpaidMinor }) => unpaidMinor > 0).length;
  const label = t('debts.installments.progress', {
    remaining: unpaidCount,
    total: installments.length,
  });

  return (
    <>
      <Row
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={installments.length}
        aria-valuenow={installments.length - unpaidCount}
        style={styles.bar}
      >
        {listProgressSegments(installments, MAX_SEGMENT_COUNT, today).map((segment, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: segment.isOverdue ? palette.error : palette.outline },
            ]}
          >
            <View
              style={[
                styles.fill,
                { width: `${segment.coveredPercent}%`, backgroundColor: palette.accent },
              ]}
            />
          </View>
        ))}
      </Row>
      <AppText variant="subtitle" color="secondaryText">
        {joinDetails([
          label,
          t('debts.installments.loanTotal', {
            amount: formatMoney(debt.amountMinor, debt.currency),
          }),
        ])}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 3 },
  segment: { flex: 1, borderRadius: RADIUS.capsule, overflow: 'hidden' },
  fill: { height: 8 },
});
