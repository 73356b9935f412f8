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

const EXPORT_FORMATS = {
  xlsx: {
    label: 'Excel',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  csv: { label: 'CSV', mimeType: 'text/csv' },
};

interface ExportRowProps {
  content: 'account' | 'debts' | 'payments';
  format: keyof typeof EXPORT_FORMATS;
}

function ExportRow({ content, format }: ExportRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sharing, generateUuid } = useServices();
  const { today } = useLocalTime();
  const [isExporting, setIsExporting] = useState(false);
  const { isSending, startExport } = useExportPreparation();
  const isBusy = isSending || isExporting;

  async function shareExport(): Promise<void> {
    const fileName = `dueleaf-${content}-${today}.${format}`;
    setIsExporting(true);
    try {
      const uri = await dispatch(
        downloadFile(`/export/${content}.${format}`, { fileName, cacheKey: generateUuid() }),
      );
      await sharing.shareFile({ uri, fileName, mimeType: EXPORT_FORMATS[format].mimeType });
    } catch {
      showToast({ tone: 'error', message: t('attachments.downloadFailed') });
    } finally {
      setIsExporting(false);
    }
  }

  return (
    <LabeledRow
      icon="download-outline"
      label={t(`settings.export.${content}`)}
      value={EXPORT_FORMATS[format].label}
      onPress={isBusy ? undefined : () => startExport(() => void shareExport())}
    >
      {isBusy && <ActivityIndicator size={18} />}
    </LabeledRow>
  );
}

export function ExportPanel(): ReactNode {
  return (
    <Panel>
      <ExportRow content="account" format="xlsx" />
      <ExportRow content="debts" format="csv" />
      <ExportRow content="payments" format="csv" />
    </Panel>
  );
}
