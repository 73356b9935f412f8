import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CorrectPaymentButton } from './CorrectPaymentButton';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { RefusalNotice } from '../../../shared/offline/components/RefusalNotice';
import { selectBlockedWrites } from '../../../shared/offline/queue/queueSelectors';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { joinDetails } from '../../../shared/text/joinDetails';
import { SPACING } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/controls/Button';
import { SquareButton } from '../../../shared/ui/controls/SquareButton';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { IconTile } from '../../../shared/ui/IconTile';
import { RowText } from '../../../shared/ui/lists/RowText';
import { Column, Row } from '../../../shared/ui/Stack';
import { useDiscardWrite } from '../hooks/useDiscardWrite';
import { useOpenWriteEditor } from '../hooks/useOpenWriteEditor';

export const QueuedWriteRow = memo(function QueuedWriteRow({
  write,
}: {
  write: QueuedWrite;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatInstant } = useFormatters();
  const isBlocked = useAppSelector((state) => selectBlockedWrites(state).has(write));
  const openWriteEditor = useOpenWriteEditor(write);
  const discardWrite = useDiscardWrite(write);
  const { name, title, amount } = write.subject;
  const action = t(`sync.actions.${write.type === 'changeDebtStatus' ? write.action : write.type}`);

  return (
    <Column gap="md" style={styles.row}>
      <Row gap="md">
        {write.status === 'refused' ? (
          <IconTile icon="alert-circle-outline" tone="error" />
        ) : (
          <IconTile icon="time-outline" tone="warning" />
        )}
        <RowText
          title={joinDetails([action, title])}
          subtitle={joinDetails([amount && formatMoney(amount.amountMinor, amount.currency), name])}
          caption={formatInstant(write.submittedAt)}
        />
        <SquareButton
          icon="trash-outline"
          label={t('sync.discard', { action, name })}
          onPress={discardWrite}
        />
      </Row>
      <RefusalNotice write={write} />
      {isBlocked && <Notice tone="info" message={t('sync.blocked')} />}
      {write.type === 'createPayment' && <CorrectPaymentButton write={write} />}
      {openWriteEditor && (
        <Button variant="outline" label={t('sync.correct')} onPress={openWriteEditor} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { padding: SPACING.lg },
});
