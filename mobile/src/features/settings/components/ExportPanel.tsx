import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { downloadFile } from '../../../shared/api/downloadFile';
import { useExportPreparation } from '../../../shared/offline/sync/useExportPreparation';
import { useServices } from '../../../shared/services/useServices';
import { useAppDispatch } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { LabeledRow } from '../../../shared/ui/lists/LabeledRow';
import { Panel } from '../../../shared/ui/lists/Panel';

function ExportRow({ table }: { table: 'debts' | 'payments' }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sharing, generateUuid } = useServices();
  const { today } = useLocalTime();
  const [isExporting, setIsExporting] = useState(false);
  const { isSending, startExport } = useExportPreparation();
  const isBusy = isSending || isExporting;

  async function shareExport(): Promise<void> {
    const fileName = `dueleaf-${table}-${today}.csv`;
    setIsExporting(true);
    try {
      const uri = await dispatch(
        downloadFile(`/export/${table}.csv`, { fileName, cacheKey: generateUuid() }),
      );
      await sharing.shareFile({ uri, fileName, mimeType: 'text/csv' });
    } catch {
      showToast({ tone: 'error', message: t('attachments.downloadFailed') });
    } finally {
      setIsExporting(false);
    }
  }

  return (
    <LabeledRow
      icon="download-outline"
      label={t(`settings.export.${table}`)}
      value="CSV"
      onPress={isBusy ? undefined : () => startExport(() => void shareExport())}
    >
      {isBusy && <ActivityIndicator size={18} />}
    </LabeledRow>
  );
}

export function ExportPanel(): ReactNode {
  return (
    <Panel>
      <ExportRow table="debts" />
      <ExportRow table="payments" />
    </Panel>
  );
}
