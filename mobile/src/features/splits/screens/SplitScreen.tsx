import type { DebtFields } from '@dueleaf/domain';
import type { ReactNode } from 'react';

import { useDiscardGuard } from '../../../shared/forms/useDiscardGuard';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { useReturnedParam } from '../../../shared/navigation/useReturnedParam';
import { selectDebt } from '../../../shared/offline/account/accountSelectors';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { useAppStore } from '../../../shared/store/storeHooks';
import { CaptureStep } from '../components/capture/CaptureStep';
import { ReviewStep } from '../components/review/ReviewStep';
import { SplitStep } from '../components/split/SplitStep';
import { useSplitFlow } from '../hooks/useSplitFlow';
import { applyDraftEdit } from '../model/draftDebts';
import { addParticipants } from '../model/splitEdits';
import { hasInput } from '../model/splitState';
import type { SplitWrite } from '../model/splitWrites';

export function SplitScreen({ navigation, route }: ScreenProps<'Split'>): ReactNode {
  const { refusedKey, startsWithScan, debtorId, editedDraft } = route.params;
  const store = useAppStore();
  const submitWrite = useSubmitWrite();
  const flow = useSplitFlow(route.params);
  const { state, updateState } = flow;

  const isInitialScan = startsWithScan && !hasInput(state);
  const canReturnToSplit = state.step !== 'split' && !isInitialScan;
  const saveAndLeave = useDiscardGuard(
    canReturnToSplit || hasInput(state),
    canReturnToSplit ? () => updateState({ step: 'split' }) : undefined,
  );

  useReturnedParam(debtorId, (id) => flow.setSplit(addParticipants(state.split, [id])));
  useReturnedParam(editedDraft, (editedFields) => {
    const draft = flow.getDrafts().find(({ fields }) => fields.debtorId === editedFields.debtorId);
    if (draft) {
      updateState(applyDraftEdit(state, draft, editedFields));
    }
  });

  function editDraft(fields: DebtFields): void {
    const newDebtor = state.newDebtors.find(({ id }) => id === fields.debtorId);
    navigation.navigate('DraftEditor', { fields, newDebtor });
  }

  function showGroup({ debts }: SplitWrite): void {
    const batchId = selectDebt(store.getState(), debts[0]?.id)?.batchId;
    navigation.popTo('Tabs', { screen: 'Debts' });
    if (batchId) {
      navigation.navigate('Group', { batchId });
    }
  }

  function saveWrite(write: SplitWrite): void {
    saveAndLeave(
      () => submitWrite(write, refusedKey),
      () => showGroup(write),
    );
  }

  switch (state.step) {
    case 'capture':
      return <CaptureStep flow={flow} />;
    case 'split':
      // `key` resets the total field when a scan replaces `split.totalMinor`.
      return <SplitStep key={state.receiptId} flow={flow} />;
    case 'review':
      return <ReviewStep flow={flow} onEditDraft={editDraft} onSave={saveWrite} />;
  }
}
