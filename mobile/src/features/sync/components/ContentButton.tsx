import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WriteContent } from './WriteContent';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import { Button } from '../../../shared/ui/controls/Button';
import { BottomSheet } from '../../../shared/ui/overlays/BottomSheet';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';

export function ContentButton({ write }: { write: QueuedWrite }): ReactNode {
  const { t } = useTranslation();
  const [sheet, openSheet] = useOverlay();

  return (
    <>
      <Button variant="neutral" label={t('sync.content.open')} onPress={openSheet} />
      <BottomSheet {...sheet} title={t('sync.content.title')}>
        <WriteContent write={write} onCopied={sheet.onClose} />
      </BottomSheet>
    </>
  );
}
