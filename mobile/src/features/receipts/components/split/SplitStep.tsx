import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DifferenceToggle } from './DifferenceToggle';
import { ItemsPanel } from './ItemsPanel';
import { ParticipantsField } from './ParticipantsField';
import { SplitFooter } from './SplitFooter';
import { TotalPanel } from './TotalPanel';
import { ChipField } from '../../../../shared/forms/ChipField';
import { Card } from '../../../../shared/ui/Card';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { ScrollContent } from '../../../../shared/ui/layout/ScrollContent';
import type { ReceiptFlow } from '../../hooks/useReceiptFlow';
import { getDifferenceMinor, type ReceiptSplit } from '../../model/receiptSplit';
import { StepScreen } from '../StepScreen';

const SPLIT_MODES = ['even', 'items'] as const;

export function SplitStep({ flow }: { flow: ReceiptFlow }): ReactNode {
  const { t } = useTranslation();
  const { split, image, scanErrorMessage } = flow;

  function changeSplit(changedSplit: ReceiptSplit): void {
    // Reset `sharesDifference` when the difference changes, so that the lender confirms the new
    // amount.
    const sharesDifference =
      changedSplit.sharesDifference &&
      getDifferenceMinor(changedSplit) === getDifferenceMinor(split);
    flow.updateState({ split: { ...changedSplit, sharesDifference } });
  }

  return (
    <StepScreen step="split" footer={<SplitFooter split={split} onContinue={flow.startReview} />}>
      <ScrollContent>
        {scanErrorMessage && split.totalMinor === null && (
          <Notice tone="warning" message={scanErrorMessage} />
        )}
        <TotalPanel
          split={split}
          imageUri={image?.uri}
          onRetake={() => flow.updateState({ step: 'capture' })}
          onChange={changeSplit}
        />
        <Card>
          <ParticipantsField split={split} onChange={changeSplit} />
          <ChipField
            label={t('receipts.mode')}
            options={SPLIT_MODES.map((value) => ({ value, label: t(`receipts.modes.${value}`) }))}
            value={split.mode}
            onChange={(mode) => changeSplit({ ...split, mode })}
          />
          {split.mode === 'items' && <DifferenceToggle split={split} onChange={changeSplit} />}
        </Card>
        <ItemsPanel split={split} onChange={changeSplit} />
      </ScrollContent>
    </StepScreen>
  );
}
