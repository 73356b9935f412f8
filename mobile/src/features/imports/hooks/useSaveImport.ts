import type { ReviewedRow } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useRuleContext } from '../../../shared/offline/account/useRuleContext';
import { enqueueWrite } from '../../../shared/offline/queue/enqueueWrite';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import { useServices } from '../../../shared/services/useServices';
import { useAppDispatch } from '../../../shared/store/storeHooks';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { usePlanCheck } from '../../plans/hooks/usePlanCheck';
import { buildImportWrite, type ImportWrite, restoreIds } from '../model/importWrites';

/** Returns a function that queues `rows` and returns the new debts' ids, or undefined if it cannot. */
export function useSaveImport(
  refusedWrite: (ImportWrite & QueuedWrite) | undefined,
): (rows: readonly ReviewedRow[]) => string[] | undefined {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { generateUuid } = useServices();
  const getRuleContext = useRuleContext();
  const { checkNewDebts } = usePlanCheck();

  return (rows) => {
    const newWrite = buildImportWrite(rows, getRuleContext(), generateUuid);
    const write = refusedWrite ? restoreIds(newWrite, rows, refusedWrite) : newWrite;
    if (!checkNewDebts(write.debts)) {
      return undefined;
    }

    if (!dispatch(enqueueWrite(write, refusedWrite?.idempotencyKey))) {
      showToast({ tone: 'error', message: t('imports.review.tooLarge') });
      return undefined;
    }
    return write.debts.map(({ id }) => id);
  };
}
