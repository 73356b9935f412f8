import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadTargetSheet } from './UploadTargetSheet';
import { FormDialog } from '../../../shared/forms/FormDialog';
import { selectDebt, selectDebtor } from '../../../shared/offline/account/accountSelectors';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import type { Correction } from '../../../shared/offline/writeTypes/WriteType';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Button } from '../../../shared/ui/controls/Button';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';
import { PaymentDialog } from '../../debts/components/payments/PaymentDialog';
import { LumpSumForm } from '../../ledger/components/LumpSumForm';

interface CorrectionButtonProps {
  correction: Correction & { draft: QueuedWrite };
}

export function CorrectionButton({
  correction: { action, route, draft },
}: CorrectionButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [overlay, openOverlay] = useOverlay();
  const debt = useAppSelector((state) =>
    draft.type === 'createPayment' ? selectDebt(state, draft.debtId) : undefined,
  );
  const debtor = useAppSelector((state) =>
    draft.type === 'createLumpSum' ? selectDebtor(state, draft.debtorId) : undefined,
  );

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
      {draft.type === 'createAttachment' && <UploadTargetSheet {...overlay} upload={draft} />}
      {draft.type === 'createPayment' && debt && (
        <PaymentDialog {...overlay} debt={debt} refusedWrite={draft} />
      )}
      {draft.type === 'createLumpSum' && debtor && (
        <FormDialog {...overlay} title={t('payments.gotPaid')}>
          <LumpSumForm debtor={debtor} refusedWrite={draft} onClose={overlay.onClose} />
        </FormDialog>
      )}
    </>
  );
}
