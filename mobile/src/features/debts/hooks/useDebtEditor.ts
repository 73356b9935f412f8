import type { Debt, DebtFields } from '@dueleaf/domain';
import { useState } from 'react';

import { type DebtForm, useDebtForm } from './useDebtForm';
import { getChangedFields } from '../../../shared/forms/getChangedFields';
import { useQueuedSave } from '../../../shared/forms/useQueuedSave';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { selectDebt, selectUser } from '../../../shared/offline/accountSelectors';
import { useRefusedWrite } from '../../../shared/offline/useRefusedWrite';
import type { QueuedWrite } from '../../../shared/offline/writes';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { usePlanCheck } from '../../plans/hooks/usePlanCheck';
import { getDefaultDebtFields } from '../model/debtFormValues';

interface DebtEditor {
  form: DebtForm;
  /** The edited debt as it was when the editor opened. Absent for a new debt. */
  originalDebt?: Debt;
  refusedWrite?: QueuedWrite;
  saveDebt: (fields: DebtFields) => void;
}

export function useDebtEditor({ navigation, route }: ScreenProps<'DebtEditor'>): DebtEditor {
  const { debtId, debtorId, refusedKey } = route.params;
  const { generateUuid } = useServices();
  const { today } = useLocalTime();
  const { homeCurrency } = useAppSelector(selectUser);
  const refusedWrite = useRefusedWrite(refusedKey);
  // Comparing with a later version would send back the fields that another device has changed.
  const [originalDebt] = useState(useAppSelector((state) => selectDebt(state, debtId)));

  const isRefusedForm = refusedWrite?.type === 'createDebt' || refusedWrite?.type === 'updateDebt';
  const form = useDebtForm(
    {
      ...(originalDebt ?? getDefaultDebtFields(today, homeCurrency)),
      ...(debtorId && { debtorId }),
      ...(isRefusedForm && refusedWrite.fields),
    },
    originalDebt?.startDate,
  );
  const checkPlan = usePlanCheck();
  const saveWrite = useQueuedSave(form.formState.isDirty, refusedKey);

  function saveDebt(fields: DebtFields): void {
    if (!checkPlan(fields, originalDebt)) {
      return;
    }
    if (originalDebt) {
      const changedFields = getChangedFields(fields, originalDebt);
      saveWrite({ type: 'updateDebt', recordId: originalDebt.id, fields: changedFields });
    } else if (refusedWrite) {
      saveWrite({ type: 'createDebt', recordId: refusedWrite.recordId, fields });
    } else {
      const recordId = generateUuid();
      saveWrite({ type: 'createDebt', recordId, fields }, () =>
        navigation.replace('DebtDetail', { debtId: recordId }),
      );
    }
  }

  return { form, originalDebt, refusedWrite, saveDebt };
}
