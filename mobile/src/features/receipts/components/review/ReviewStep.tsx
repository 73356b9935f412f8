import type { DebtFields } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftRow } from './DraftRow';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { RefusalNotice } from '../../../../shared/offline/components/RefusalNotice';
import type { QueuedWrite, Write } from '../../../../shared/offline/queue/writes';
import { Button } from '../../../../shared/ui/controls/Button';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { ScrollContent } from '../../../../shared/ui/layout/ScrollContent';
import { Panel } from '../../../../shared/ui/lists/Panel';
import { useConfirmation } from '../../../../shared/ui/overlays/useConfirmation';
import type { ReceiptFlow } from '../../hooks/useReceiptFlow';
import { useSaveDrafts } from '../../hooks/useSaveDrafts';
import { sumAmounts } from '../../model/receiptSplit';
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
  const { formatMoney } = useFormatters();
  const requestConfirmation = useConfirmation();

  function requestSave(): void {
    const draftTotalMinor = sumAmounts(flow.drafts.map((draft) => draft.fields));
    const shareTotalMinor = flow.drafts.reduce((sum, draft) => sum + draft.shareMinor, 0);
    if (draftTotalMinor === shareTotalMinor) {
      void saveDrafts();
      return;
    }
    requestConfirmation({
      title: t('receipts.mismatch.title'),
      message: t('receipts.draftsDiffer', {
        assigned: formatMoney(draftTotalMinor, flow.split.currency),
        total: formatMoney(shareTotalMinor, flow.split.currency),
      }),
      confirmLabel: t('receipts.mismatch.confirm'),
      onConfirm: () => void saveDrafts(),
    });
  }

  return (
    <StepScreen
      step="review"
      footer={
        <Button
          icon="checkmark"
          label={t('receipts.saveDebts', { count: flow.drafts.length })}
          onPress={requestSave}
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
