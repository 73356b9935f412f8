import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from '../../api/failureMessages';
import { Notice } from '../../ui/feedback/Notice';
import type { QueuedWrite } from '../queue/writes';

/** Shows why the server refused `write`, and nothing for any other write. */
export function RefusalNotice({ write }: { write: QueuedWrite | undefined }): ReactNode {
  const { t } = useTranslation();

  return (
    write?.refusalCode && <Notice tone="error" message={getFailureMessage(write.refusalCode, t)} />
  );
}
