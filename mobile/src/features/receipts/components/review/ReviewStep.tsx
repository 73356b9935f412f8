import type { DebtFields } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftRow } from './DraftRow';
import { RefusalNotice } from '../../../../shared/offline/RefusalNotice';
import type { QueuedWrite, Write } from '../../../../shared/offline/writes';
import { Button } from '../../../../shared/ui/controls/Button';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { ScrollContent } from '../../../../shared/ui/layout/ScrollContent';
import { Panel } from '../../../../shared/ui/lists/Panel';
import type { ReceiptFlow } from '../../hooks/useReceiptFlow';
import { useSaveDrafts } from '../../hooks/useSaveDrafts';
import { StepScreen } from '../StepScreen';

interface ReviewStepProps {
  flow: ReceiptFlow;
  refusedWrite: QueuedWrite | undefined;
  onEditDraft: (fields: DebtFields) => void;
  onSave: (write: Write) => void;
}

export function ReviewStep({
  flow,
  refusedWrite,
  onEditDraft,
  onSave,
}: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { isSaving, saveDrafts } = useSaveDrafts(flow, onSave);

  return (
    <StepScreen
      step="review"
      footer={
        <Button
          icon="checkmark"
          label={t('receipts.saveDebts', { count: flow.drafts.length })}
          onPress={() => void saveDrafts()}
          isLoading={isSaving}
        />
      }
    >
      <ScrollContent>
        <RefusalNotice write={refusedWrite} />
        <Panel>
          {flow.drafts.map(({ fields }) => (
            <DraftRow key={fields.debtorId} fields={fields} onEdit={() => onEditDraft(fields)} />
          ))}
        </Panel>
        <Notice tone="info" message={t('receipts.reviewHint')} />
      </ScrollContent>
    </StepScreen>
  );
}
