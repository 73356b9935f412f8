import { findDebtViolations, sumAmounts } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useReceiptUpload } from './useReceiptUpload';
import type { SplitFlow } from './useSplitFlow';
import { getFailureMessage } from '../../../shared/api/failureMessages';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import { usePlanCheck } from '../../plans/hooks/usePlanCheck';
import type { DraftDebt } from '../model/draftDebts';
import type { SplitWrite } from '../model/splitWrites';

/** `saveDrafts` validates the drafts, uploads an unsent image, and passes the write to `onReady`. */
export function useSaveDrafts(
  { state: { image, receiptId, split }, getDrafts, buildWrite }: SplitFlow,
  onReady: (write: SplitWrite) => void,
): { isSaving: boolean; saveDrafts: () => void } {
  const { t } = useTranslation();
  const { getToday } = useLocalTime();
  const { formatMoney } = useFormatters();
  const { checkNewDebts } = usePlanCheck();
  const { progress, uploadReceipt } = useReceiptUpload();
  const requestConfirmation = useConfirmation();

  function findDraftError({ fields, debtor }: DraftDebt): string | undefined {
    if (!debtor) {
      return t('splits.deleted.message');
    }

    const [violation] = findDebtViolations(fields, { debtor, submittedDate: getToday() });
    return (
      violation &&
      t('splits.draftProblem', { name: debtor.name, problem: t(`errors.${violation.code}`) })
    );
  }

  async function uploadAndSave(): Promise<void> {
    if (receiptId || !image) {
      onReady(buildWrite(receiptId));
      return;
    }

    const result = await uploadReceipt(image, { currency: split.currency, recognize: 'false' });
    if (result?.data) {
      onReady(buildWrite(result.data.id));
    } else if (result) {
      requestConfirmation({
        title: t('splits.uploadFailed.title'),
        message: getFailureMessage(result.error.code, t),
        confirmLabel: t('common.tryAgain'),
        onConfirm: () => void uploadAndSave(),
        alternative: {
          label: t('splits.uploadFailed.omitPhoto'),
          onConfirm: () => onReady(buildWrite(undefined)),
        },
      });
    }
  }

  function saveDrafts(): void {
    const drafts = getDrafts();
    const errorMessage = drafts.map(findDraftError).find(Boolean);
    if (errorMessage) {
      showToast({ tone: 'error', message: errorMessage });
      return;
    }

    const debts = drafts.map((draft) => draft.fields);
    if (!checkNewDebts(debts)) {
      return;
    }

    const shareTotalMinor = drafts.reduce((sum, draft) => sum + draft.shareMinor, 0);
    if (sumAmounts(debts) === shareTotalMinor) {
      void uploadAndSave();
      return;
    }

    requestConfirmation({
      title: t('splits.mismatch.title'),
      message: t('splits.draftsDiffer', {
        assigned: formatMoney(sumAmounts(debts), split.currency),
        total: formatMoney(shareTotalMinor, split.currency),
      }),
      confirmLabel: t('splits.mismatch.confirm'),
      onConfirm: () => void uploadAndSave(),
    });
  }

  return { isSaving: progress !== null, saveDrafts };
}
