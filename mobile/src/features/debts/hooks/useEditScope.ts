import isEqual from 'lodash.isequal';
import { useTranslation } from 'react-i18next';

import { selectAccount } from '../../../shared/offline/account/accountSelectors';
import { usePredictWrite } from '../../../shared/offline/account/usePredictWrite';
import type { WriteOfType } from '../../../shared/offline/queue/writes';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';

type DebtEdit = WriteOfType<'updateDebt'>;

/**
 * Returns a function that calls `saveEdit` with `edit`. If `applyToSeries` would change the debt's
 * series, it first asks whether to set it.
 */
export function useEditScope(): (edit: DebtEdit, saveEdit: (edit: DebtEdit) => void) => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const predictWrite = usePredictWrite();
  const seriesById = useAppSelector((state) => selectAccount(state).series);

  return (edit, saveEdit) => {
    const seriesEdit = { ...edit, applyToSeries: true };
    // An outdated edit needs a scope too, because the lender can confirm it again.
    const editedSeries = predictWrite({ ...seriesEdit, expected: undefined }).updatedSeries?.[0];
    if (!editedSeries || isEqual(editedSeries, seriesById[editedSeries.id])) {
      saveEdit(edit);
      return;
    }

    requestConfirmation({
      title: t('series.scope.title'),
      message: t('series.scope.message'),
      confirmLabel: t('series.scope.thisDebt'),
      cancelLabel: t('debts.dialogs.goBack'),
      onConfirm: () => saveEdit(edit),
      alternative: { label: t('series.scope.futureDebts'), onConfirm: () => saveEdit(seriesEdit) },
    });
  };
}
