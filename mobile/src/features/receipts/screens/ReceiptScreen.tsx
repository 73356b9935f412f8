import type { ReactNode } from 'react';

import { useDiscardGuard } from '../../../shared/forms/useDiscardGuard';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { useReturnedParam } from '../../../shared/navigation/useReturnedParam';
import { useRefusedWrite } from '../../../shared/offline/queue/useRefusedWrite';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import type { Write } from '../../../shared/offline/queue/writes';
import { CaptureStep } from '../components/capture/CaptureStep';
import { ReviewStep } from '../components/review/ReviewStep';
import { SplitStep } from '../components/split/SplitStep';
import { useReceiptFlow } from '../hooks/useReceiptFlow';
import { applyDraftEdit } from '../model/draftDebts';
import { toggleParticipant } from '../model/receiptSplit';

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>): ReactNode {
  const { refusedKey, debtorId, editedDraft } = route.params;
  const refusedWrite = useRefusedWrite(refusedKey);
  const submitWrite = useSubmitWrite();
  const flow = useReceiptFlow(refusedWrite);
  const { step, split, drafts, updateState } = flow;
  // `refusedWrite` does not store the split settings, so only the review step is available.
  const canReturnToSplit = step === 'review' && !refusedWrite;
  const saveAndLeave = useDiscardGuard(
    step !== 'capture',
    canReturnToSplit ? () => updateState({ step: 'split' }) : undefined,
  );

  useReturnedParam(debtorId, (id) => updateState({ split: toggleParticipant(split, id) }));
  useReturnedParam(editedDraft, (fields) =>
    updateState({ drafts: applyDraftEdit(drafts, fields) }),
  );

  function saveWrite(write: Write): void {
    saveAndLeave(
      () => submitWrite(write, refusedKey),
      () => navigation.popTo('Tabs', { screen: 'Debts' }),
    );
  }

  switch (step) {
    case 'capture':
      return <CaptureStep flow={flow} />;
    case 'split':
      return <SplitStep flow={flow} />;
    case 'review':
      return (
        <ReviewStep
          flow={flow}
          refusedWrite={refusedWrite}
          onEditDraft={(fields) => navigation.navigate('DraftEditor', fields)}
          onSave={saveWrite}
        />
      );
  }
}
