import type { Debt, DebtFields } from '@dueleaf/domain';
import { type Dispatch, type SetStateAction, useState } from 'react';

import { type DebtForm, useDebtForm } from './useDebtForm';
import { useEditScope } from './useEditScope';
import { getChangedFields } from '../../../shared/forms/getChangedFields';
import { useQueuedSave } from '../../../shared/forms/useQueuedSave';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { selectDebt, selectUser } from '../../../shared/offline/account/accountSelectors';
import { useRefusedWrite } from '../../../shared/offline/queue/useRefusedWrite';
import type { QueuedWrite, Write } from '../../../shared/offline/queue/writes';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { useAttachFile } from '../../attachments/hooks/useAttachFile';
import type { AttachedFile } from '../../attachments/model/attachedFile';
import { usePlanCheck } from '../../plans/hooks/usePlanCheck';
import { getDefaultDebtFields } from '../model/debtFormValues';
import { getEditedValues } from '../model/shownValues';

interface DebtEditor {
  form: DebtForm;
  /** The edited debt as it was when the editor opened. Absent for a new debt. */
  originalDebt?: Debt;
  refusedWrite?: QueuedWrite;
  /** Files that are attached when the debt is saved. */
  draftFiles: AttachedFile[];
  setDraftFiles: Dispatch<SetStateAction<AttachedFile[]>>;
  saveDebt: (fields: DebtFields) => void;
}

export function useDebtEditor({ navigation, route }: ScreenProps<'DebtEditor'>): DebtEditor {
  const { debtId, debtorId, refusedKey } = route.params;
  const { generateUuid } = useServices();
  const { today } = useLocalTime();
  const { homeCurrency } = useAppSelector(selectUser);
  const refusedWrite = useRefusedWrite(refusedKey);
  // `originalDebt` is fixed at mount. A diff against a newer version would revert the fields that
  // another device has changed.
  const [originalDebt] = useState(useAppSelector((state) => selectDebt(state, debtId)));

  const isRefusedForm = refusedWrite?.type === 'createDebt' || refusedWrite?.type === 'updateDebt';
  const form = useDebtForm(
    {
      ...(originalDebt ?? getDefaultDebtFields(today, homeCurrency)),
      ...(debtorId && { debtorId }),
      ...(isRefusedForm && refusedWrite.fields),
    },
    originalDebt,
  );
  const [draftFiles, setDraftFiles] = useState<AttachedFile[]>([]);
  const attachFile = useAttachFile();
  const { checkNewDebts, checkEdit } = usePlanCheck();
  const requestEditScope = useEditScope();
  const saveWrite = useQueuedSave(form.formState.isDirty || draftFiles.length > 0, refusedKey);

  function finishSaving(savedId: string): void {
    draftFiles.forEach((file) => attachFile(savedId, file));
    if (originalDebt || refusedWrite) {
      navigation.goBack();
    } else {
      navigation.replace('DebtDetail', { debtId: savedId });
    }
  }

  function saveAndFinish(write: Write): void {
    saveWrite(write, () => finishSaving(write.recordId));
  }

  function saveDebt(fields: DebtFields): void {
    const isAllowed = originalDebt ? checkEdit(fields, originalDebt) : checkNewDebts([fields]);
    if (!isAllowed) {
      return;
    }
    if (originalDebt) {
      const changedFields = getChangedFields(fields, originalDebt);
      const expected = getEditedValues(changedFields, originalDebt);
      requestEditScope(
        { type: 'updateDebt', recordId: originalDebt.id, fields: changedFields, expected },
        saveAndFinish,
      );
    } else {
      saveAndFinish({
        type: 'createDebt',
        recordId: refusedWrite?.recordId ?? generateUuid(),
        fields,
      });
    }
  }

  return { form, originalDebt, refusedWrite, draftFiles, setDraftFiles, saveDebt };
}
