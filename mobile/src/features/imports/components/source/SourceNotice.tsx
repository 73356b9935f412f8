import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsOffline } from '../../../../shared/offline/sync/syncStatusSlice';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { Button } from '../../../../shared/ui/controls/Button';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import type { ImportFile } from '../../hooks/useImportFile';
import { getImportFailureMessage } from '../../model/getImportFailureMessage';

interface SourceNoticeProps {
  file: ImportFile;
  onResume: () => void;
}

export function SourceNotice({ file, onResume }: SourceNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { failureCode, content, reopenFile } = file;

  if (failureCode) {
    const canRetry = failureCode === 'network_error' || failureCode === 'timeout';
    return (
      <Notice
        tone="error"
        message={getImportFailureMessage(failureCode, t)}
        action={canRetry ? { label: t('common.tryAgain'), onPress: reopenFile } : undefined}
      />
    );
  }
  if (content) {
    return <Button variant="outline" label={t('imports.source.resume')} onPress={onResume} />;
  }
  return isOffline && <Notice tone="warning" message={t('imports.failures.network_error')} />;
}
