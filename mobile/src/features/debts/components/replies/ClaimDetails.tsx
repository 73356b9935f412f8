import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountList } from './AmountList';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { selectAccount } from '../../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { AppText } from '../../../../shared/ui/AppText';
import { Icon } from '../../../../shared/ui/Icon';
import { Column, Row } from '../../../../shared/ui/Stack';
import { useClaimWarnings } from '../../hooks/useClaimWarnings';
import { usePaymentTexts } from '../../hooks/usePaymentTexts';
import type { ClaimSummary } from '../../model/claimSummary';

/** Shows the warnings, `shares` and `recentPayments` of `claim`. */
export function ClaimDetails({ debt, claim }: { debt: Debt; claim: ClaimSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay, formatRelativeDay } = useFormatters();
  const { describeKind } = usePaymentTexts();
  const debts = useAppSelector((state) => selectAccount(state).debts);
  const warnings = useClaimWarnings(debt, claim);
  const { shares, recentPayments, matchingPayment } = claim;

  const matchWarnings = matchingPayment
    ? [
        t('debts.claim.matchingPayment', {
          amount: formatMoney(matchingPayment.amountMinor, matchingPayment.currency),
          date: formatDay(matchingPayment.paidDate),
        }),
      ]
    : [];
  const shareRows = shares.map(({ debt: { id, title, outstandingMinor }, amountMinor }) => ({
    id,
    label:
      amountMinor === outstandingMinor
        ? t('debts.claim.paidOff', { title })
        : t('debts.claim.remainder', {
            title,
            amount: formatMoney(outstandingMinor - amountMinor, debt.currency),
          }),
    amount: formatMoney(amountMinor, debt.currency),
  }));
  const paymentRows = recentPayments.map((lumpSum) => ({
    id: lumpSum.id,
    label: joinDetails([
      formatRelativeDay(lumpSum.paidDate),
      describeKind(lumpSum),
      lumpSum.payments.map(({ debtId }) => debts[debtId]?.title).join(', '),
    ]),
    amount: formatMoney(lumpSum.amountMinor, lumpSum.currency),
  }));

  return (
    <>
      {[...warnings, ...matchWarnings].map((warning) => (
        <Row key={warning} style={styles.warning}>
          <Icon name="warning-outline" size={18} color="warning" />
          <Column isFlexible>
            <AppText variant="small">{warning}</AppText>
          </Column>
        </Row>
      ))}
      {shareRows.length > 1 && <AmountList title={t('debts.claim.covers')} rows={shareRows} />}
      {paymentRows.length > 0 && (
        <AmountList title={t('debts.claim.recentPayments')} rows={paymentRows} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { alignItems: 'flex-start' },
});
