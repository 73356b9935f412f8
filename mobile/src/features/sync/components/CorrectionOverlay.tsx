import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadTargetSheet } from './UploadTargetSheet';
import { FormDialog } from '../../../shared/forms/FormDialog';
import { selectAccount } from '../../../shared/offline/account/accountSelectors';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import { useAppSelector } from '../../../shared/store/storeHooks';
import type { OverlayState } from '../../../shared/ui/overlays/Overlay';
import { PaymentDialog } from '../../debts/components/payments/PaymentDialog';
import { AnswerDialog } from '../../debts/components/replies/AnswerDialog';
import { LumpSumForm } from '../../ledger/components/LumpSumForm';

/** The form for a `draft` that is corrected in a dialog or sheet. Other types have an editor screen. */
export function CorrectionOverlay({
  draft,
  ...overlay
}: OverlayState & { draft: QueuedWrite }): ReactNode {
  const { t } = useTranslation();
  const { debts, debtors } = useAppSelector(selectAccount);
  const debt = debts['debtId' in draft ? draft.debtId : draft.recordId];

  switch (draft.type) {
    case 'createAttachment':
      return <UploadTargetSheet {...overlay} upload={draft} />;
    case 'createPayment':
      return debt && <PaymentDialog {...overlay} debt={debt} refusedWrite={draft} />;
    case 'dismissDispute':
      return (
        debt && <AnswerDialog {...overlay} debt={debt} answerType="dispute" refusedWrite={draft} />
      );
    case 'changeDebtStatus': {
      const { reason = 'not_received' } = draft;
      return (
        debt && <AnswerDialog {...overlay} debt={debt} answerType={reason} refusedWrite={draft} />
      );
    }
    case 'createLumpSum': {
      const debtor = debtors[draft.debtorId];
      return (
        debtor && (
          <FormDialog {...overlay} title={t('payments.gotPaid')}>
            <LumpSumForm debtor={debtor} refusedWrite={draft} onClose={overlay.onClose} />
          </FormDialog>
        )
      );
    }
    default:
      return null;
  }
}
