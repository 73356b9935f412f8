import type { ReviewedRow } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useRuleContext } from '../../../shared/offline/account/useRuleContext';
import { selectFreeByteCount } from '../../../shared/offline/queue/enqueueWrite';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import { usePlanCheck } from '../../plans/hooks/usePlanCheck';
import { countFittingRows } from '../model/countFittingRows';
import { buildImportWrite, type ImportWrite, restoreIds } from '../model/importWrites';

/**
 * Returns a function that passes the write for `rows` to `onReady`. If the queue has space for only
 * a part of `rows`, it asks before it passes the write for that part.
 */
export function useSaveImport(
  refusedWrite: ImportWrite | undefined,
  onReady: (write: ImportWrite) => void,
): (rows: readonly ReviewedRow[]) => void {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const getRuleContext = useRuleContext();
  const { checkNewDebts } = usePlanCheck();
  const requestConfirmation = useConfirmation();
  const freeByteCount = useAppSelector((state) => selectFreeByteCount(state));

  function buildWrite(rows: readonly ReviewedRow[]): ImportWrite {
    const write = buildImportWrite(rows, getRuleContext(), generateUuid);
    return refusedWrite ? restoreIds(write, rows, refusedWrite) : write;
  }

  return (rows) => {
    const write = buildWrite(rows);
    if (!checkNewDebts(write.debts)) {
      return;
    }

    // A subset of `rows` must not replace `refusedWrite`, which may be the only copy of the rest.
    const rowCount = refusedWrite ? rows.length : countFittingRows(rows, buildWrite, freeByteCount);
    if (rowCount === rows.length || rowCount === 0) {
      onReady(write);
      return;
    }

    requestConfirmation({
      title: t('imports.partial.title'),
      message: t('imports.partial.message', { rowCount, total: rows.length }),
      confirmLabel: t('imports.partial.confirm'),
      onConfirm: () => onReady(buildWrite(rows.slice(0, rowCount))),
    });
  };
}
