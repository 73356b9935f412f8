import type { Debt, DebtFields } from '@dueleaf/domain';
import { type Dispatch, type SetStateAction, useState } from 'react';

import { type DebtForm, useDebtForm } from './useDebtForm';
import { useEditScope } from './useEditScope';
import { getChangedFields } from '../../../shared/forms/getChangedFields';
import { useQueuedSave } from '../../../shared/forms/useQueuedSave';
import { useInputLocale } from '../../../shared/i18n/useInputLocale';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { selectDebt, selectUser } from '../../../shared/offline/account/accountSelectors';
import { useRefusedWrite } from '../../../shared/offline/queue/useRefusedWrite';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector, useAppStore } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { useAttachFile } from '../../attachments/hooks/useAttachFile';
import type { AttachedFile } from '../../attachments/model/attachedFile';
import { usePlanCheck } from '../../plans/hooks/usePlanCheck';
import { readDebtDraft } from '../model/debtDraft';
import { getDefaultDebtFields } from '../model/debtFormValues';
import { getCreationFields, listFollowUpWrites } from '../model/earlierRepayment';
import { selectInitialChoice, selectLastTone } from '../model/reminderChoice';
import { getExpectedEditValues } from '../model/shownValues';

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
  const { today, getToday } = useLocalTime();
  const locale = useInputLocale();
  const store = useAppStore();
  const { homeCurrency } = useAppSelector(selectUser);
  const refusedWrite = useRefusedWrite(refusedKey);
  // `originalDebt` is fixed at mount. A diff against a newer version would revert the fields that
  // another device has changed.
  const [originalDebt] = useState(useAppSelector((state) => selectDebt(state, debtId)));

  const [newDebtFields] = useState(() => ({
    ...getDefaultDebtFields(today, homeCurrency),
    ...selectInitialChoice(store.getState(), debtorId ?? ''),
    reminderTone: selectLastTone(store.getState()),
  }));

  const isRefusedForm = refusedWrite?.type === 'createDebt' || refusedWrite?.type === 'updateDebt';
  const form = useDebtForm(
    {
      ...(originalDebt ?? newDebtFields),
      ...(debtorId && { debtorId }),
      ...(isRefusedForm && refusedWrite.fields),
    },
    originalDebt,
  );
  const [draftFiles, setDraftFiles] = useState<AttachedFile[]>([]);
  const attachFile = useAttachFile();
  const { checkNewDebts, checkEdit } = usePlanCheck();
  const requestEditScope = useEditScope();
  const submitWrite = useSubmitWrite();
  const saveWrite = useQueuedSave(form.formState.isDirty || draftFiles.length > 0, refusedKey);

  function finishSaving(savedId: string): void {
    draftFiles.forEach((file) => attachFile(savedId, file));
    if (originalDebt || refusedWrite) {
      navigation.goBack();
    } else {
      navigation.replace('DebtDetail', { debtId: savedId });
    }
  }

  function saveEdit(fields: DebtFields, debt: Debt): void {
    const changedFields = getChangedFields(fields, debt);
    const expected = getExpectedEditValues(changedFields, debt);

    requestEditScope(
      { type: 'updateDebt', recordId: debt.id, fields: changedFields, expected },
      (edit) => saveWrite(edit, () => finishSaving(debt.id)),
    );
  }

  function saveNewDebt(fields: DebtFields): void {
    const recordId = refusedWrite?.recordId ?? generateUuid();
    const submittedDate = getToday();
    const { repaidMinor } = readDebtDraft(form.getValues(), { locale, today: submittedDate });
    const draft = { fields, repaidMinor };
    const ids = { debtId: recordId, paymentId: generateUuid() };

    saveWrite(
      { type: 'createDebt', recordId, fields: getCreationFields(draft, submittedDate) },
      () => {
        listFollowUpWrites(draft, ids, submittedDate).forEach((write) => submitWrite(write));
        finishSaving(recordId);
      },
    );
  }

  function saveDebt(fields: DebtFields): void {
    const isAllowed = originalDebt ? checkEdit(fields, originalDebt) : checkNewDebts([fields]);
    if (!isAllowed) {
      return;
    }
    if (originalDebt) {
      saveEdit(fields, originalDebt);
    } else {
      saveNewDebt(fields);
    }
  }

  return { form, originalDebt, refusedWrite, draftFiles, setDraftFiles, saveDebt };
}
