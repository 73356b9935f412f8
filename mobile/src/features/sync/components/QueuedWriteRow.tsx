import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConflictResolution } from './ConflictResolution';
import { ContentButton } from './ContentButton';
import { CorrectionButton } from './CorrectionButton';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import {
  selectAccount,
  selectIsWriteBlocked,
  selectRefusalCode,
} from '../../../shared/offline/account/accountSelectors';
import { RefusalNotice } from '../../../shared/offline/components/RefusalNotice';
import { findCorrection } from '../../../shared/offline/queue/corrections';
import { selectUnsentWrites } from '../../../shared/offline/queue/queueSelectors';
import { useWriteSummary } from '../../../shared/offline/queue/useWriteSummary';
import { isUpload, type QueuedWrite } from '../../../shared/offline/queue/writes';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { SPACING } from '../../../shared/theme/metrics';
import { ButtonRow } from '../../../shared/ui/controls/ButtonRow';
import { SquareButton } from '../../../shared/ui/controls/SquareButton';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { IconTile } from '../../../shared/ui/IconTile';
import { Panel } from '../../../shared/ui/lists/Panel';
import { RowText } from '../../../shared/ui/lists/RowText';
import { Column, Row } from '../../../shared/ui/Stack';
import { AttachmentRow } from '../../attachments/components/AttachmentRow';
import { useDiscardWrite } from '../hooks/useDiscardWrite';
import { hasContent } from '../model/describeContent';

export const QueuedWriteRow = memo(function QueuedWriteRow({
  write,
}: {
  write: QueuedWrite;
}): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const account = useAppSelector(selectAccount);
  const unsentWrites = useAppSelector(selectUnsentWrites);
  const isBlocked = useAppSelector((state) => selectIsWriteBlocked(state, write));
  const refusalCode = useAppSelector((state) => selectRefusalCode(state, write));
  const discardWrite = useDiscardWrite(write);
  const { action, title, subtitle } = useWriteSummary().summarizeWrite(write);
  const correction = refusalCode && findCorrection(unsentWrites, write, account);

  return (
    <Column gap="md" style={styles.row}>
      <Row gap="md">
        {refusalCode ? (
          <IconTile icon="alert-circle-outline" tone="error" />
        ) : (
          <IconTile icon="time-outline" tone="warning" />
        )}
        <RowText title={title} subtitle={subtitle} caption={formatInstant(write.submittedAt)} />
        <SquareButton
          icon="trash-outline"
          label={t('sync.discard', { action, name: write.subject.name })}
          onPress={discardWrite}
        />
      </Row>
      <RefusalNotice write={{ ...write, refusalCode }} />
      {refusalCode === 'record_changed' && <ConflictResolution write={write} />}
      {isBlocked && <Notice tone="info" message={t('sync.blocked')} />}
      {isUpload(write) && (
        <Panel>
          <AttachmentRow file={{ ...write.file, id: write.recordId }} />
        </Panel>
      )}
      {(hasContent(write) || correction) && (
        <ButtonRow>
          {hasContent(write) && <ContentButton write={write} />}
          {correction && <CorrectionButton correction={correction} />}
        </ButtonRow>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { padding: SPACING.lg },
});
