import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDebts } from '../../../shared/offline/account/accountSelectors';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import type { QueuedUpload } from '../../../shared/offline/queue/writes';
import { useAppSelector } from '../../../shared/store/storeHooks';
import type { OverlayState } from '../../../shared/ui/overlays/Overlay';
import { PickerSheet } from '../../../shared/ui/overlays/PickerSheet';

/** Attaches the file of a refused `upload` to the debt that the lender selects. */
export function UploadTargetSheet({
  upload,
  ...sheetProps
}: OverlayState & { upload: QueuedUpload }): ReactNode {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const debts = useAppSelector(selectDebts);
  const options = useMemo(
    () => debts.map(({ id, title, debtorName }) => ({ id, title, subtitle: debtorName })),
    [debts],
  );
  const { type, recordId, file, idempotencyKey } = upload;

  return (
    <PickerSheet
      {...sheetProps}
      title={t('sync.attachElsewhere')}
      searchLabel={t('debts.search')}
      options={options}
      selectedId={undefined}
      onSelect={(debtId) => submitWrite({ type, recordId, debtId, file }, idempotencyKey)}
    />
  );
}
