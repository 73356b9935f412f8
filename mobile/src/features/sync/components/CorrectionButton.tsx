import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionOverlay } from './CorrectionOverlay';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import type { Correction } from '../../../shared/offline/writeTypes/WriteType';
import { Button } from '../../../shared/ui/controls/Button';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';

interface CorrectionButtonProps {
  correction: Correction & { draft: QueuedWrite };
}

export function CorrectionButton({
  correction: { action, route, draft },
}: CorrectionButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [overlay, openOverlay] = useOverlay();

  function openForm(): void {
    if (route) {
      const params = { ...route.params, refusedKey: draft.idempotencyKey };
      navigation.dispatch(CommonActions.navigate(route.name, params));
    } else {
      openOverlay();
    }
  }

  return (
    <>
      <Button variant="outline" label={t(`sync.${action}`)} onPress={openForm} />
      <CorrectionOverlay {...overlay} draft={draft} />
    </>
  );
}
