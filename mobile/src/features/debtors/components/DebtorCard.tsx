import { type Debtor, formatPhoneNumber } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { ContactShortcuts } from './ContactShortcuts';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectDebtorBalances } from '../../../shared/offline/account/accountSelectors';
import { RecordAvatar } from '../../../shared/offline/components/RecordAvatar';
import { selectIsRecordPending } from '../../../shared/offline/queue/queueSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { MIN_TOUCH_SIZE, SPACING } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { RowText } from '../../../shared/ui/lists/RowText';
import { Column, Row } from '../../../shared/ui/Stack';

export function DebtorCard({ debtor }: { debtor: Debtor }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const balances = useAppSelector((state) => selectDebtorBalances(state, debtor.id));
  const isPending = useAppSelector((state) => selectIsRecordPending(state, debtor.id));
  const { name, email, phone } = debtor;

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <RecordAvatar name={name} isPending={isPending} />
        <RowText
          title={name}
          subtitle={(email ?? phone) ? email : t('debtors.noAddress')}
          caption={phone ? formatPhoneNumber(phone) : undefined}
        />
      </Row>
      {debtor.optedOutChannels.map((channel) => (
        <Notice
          key={channel}
          tone="warning"
          message={t(`reminders.problems.optedOut.${channel}`, { name })}
        />
      ))}
      {debtor.refusedChannels.map((channel) => (
        <Notice
          key={channel}
          tone="error"
          message={t(`reminders.problems.refused.${channel}`, { name })}
        />
      ))}
      <Divider bold />
      <Row isWrapping style={styles.sums}>
        <Column style={styles.balances}>
          <AppText variant="subtitle" color="secondaryText">
            {t(balances.length > 0 ? 'debtors.owesYou' : 'debtors.owesNothing')}
          </AppText>
          {balances.map(({ amountMinor, currency }) => (
            <AppText
              key={currency}
              variant="mediumAmount"

              color="accentText"
            >
              {formatMoney(amountMinor, currency)}
            </AppText>
          ))}
        </Column>
        <ContactShortcuts debtor={debtor} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  sums: { alignItems: 'flex-start', justifyContent: 'space-between' },
  balances: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
