import { findDebtViolations } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import type { ReceiptFlow } from './useReceiptFlow';
import { useReceiptUpload } from './useReceiptUpload';
import { showFailureToast } from '../../../shared/api/failureMessages';
import { selectAccount } from '../../../shared/offline/account/accountSelectors';
import type { Write } from '../../../shared/offline/queue/writes';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { advanceDates } from '../../debts/model/debtFormValues';
import { usePlanCheck } from '../../plans/hooks/usePlanCheck';
import { getReceiptContent } from '../model/draftDebts';

/**
 * `saveDrafts` validates `drafts`, uploads `image` if `receiptId` is undefined, and passes the
 * write to `onReady`.
 */
export function useSaveDrafts(
  { image, receiptId, split, drafts }: ReceiptFlow,
  onReady: (write: Write) => void,
): { isSaving: boolean; saveDrafts: () => Promise<void> } {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const { today, getToday } = useLocalTime();
  const { debtors } = useAppSelector(selectAccount);
  const { checkNewDebts } = usePlanCheck();
  const { progress, uploadReceipt } = useReceiptUpload();

  function findDraftError(): string | undefined {
    for (const { fields } of drafts) {
      const debtor = debtors[fields.debtorId];
      if (!debtor) {
        return t('errors.not_found');
      }
      const [violation] = findDebtViolations(fields, { debtor, submittedDate: today });
      if (violation) {
        return t('receipts.draftProblem', {
          name: debtor.name,
          problem: t(`errors.${violation.code}`),
        });
      }
    }
  }

  async function uploadMissingImage(): Promise<string | undefined> {
    const result =
      image && (await uploadReceipt(image, { currency: split.currency, recognize: 'false' }));
    if (result?.error) {
      showFailureToast(result.error, t, () => void saveDrafts());
    }
    return result?.data?.id;
  }

  async function saveDrafts(): Promise<void> {
    const errorMessage = findDraftError();
    if (errorMessage) {
      showToast({ tone: 'error', message: errorMessage });
      return;
    }
    if (!checkNewDebts(drafts.map((draft) => draft.fields))) {
      return;
    }

    const recordId = receiptId ?? (await uploadMissingImage());
    if (recordId) {
      // `fields` restored from a refused write has an `id`, which overrides the generated one
      // because later writes may refer to it.
      const debts = drafts.map(({ fields }) => ({
        id: generateUuid(),
        ...advanceDates(fields, getToday()),
      }));
      onReady({ type: 'createReceiptDebts', recordId, receipt: getReceiptContent(split), debts });
    }
  }

  return { isSaving: progress !== null, saveDrafts };
}
