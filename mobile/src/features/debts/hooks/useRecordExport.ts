import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportPreparation } from '../../../shared/offline/sync/useExportPreparation';
import { useAppDispatch } from '../../../shared/store/storeHooks';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { shareRecord } from '../api/shareRecord';

export function useRecordExport(debtorId: string): {
  isExporting: boolean;
  /** Without `debtId`, the record has all of the debtor's debts. */
  exportRecord: (debtId?: string) => void;
} {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isSending, startExport } = useExportPreparation();
  const [isPrinting, setIsPrinting] = useState(false);

  async function printRecord(debtId: string | undefined): Promise<void> {
    setIsPrinting(true);
    try {
      await dispatch(shareRecord(debtorId, debtId));
    } catch {
      showToast({ tone: 'error', message: t('debtors.record.failed') });
    } finally {
      setIsPrinting(false);
    }
  }

  return {
    isExporting: isSending || isPrinting,
    exportRecord: (debtId) => startExport(() => void printRecord(debtId)),
  };
}
