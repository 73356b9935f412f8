import type { Receipt } from '@dueleaf/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from '../../../shared/api/failureMessages';
import type { RequestResult } from '../../../shared/api/requestResult';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import type { LocalFile } from '../../../shared/services/files';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { advanceDates, getDefaultDebtFields } from '../../debts/model/debtFormValues';
import { createDrafts, type DraftDebt, restoreSplit } from '../model/draftDebts';
import { createEmptySplit, type ReceiptSplit } from '../model/receiptSplit';

export const RECEIPT_STEPS = ['capture', 'split', 'review'] as const;
export type ReceiptStep = (typeof RECEIPT_STEPS)[number];

interface ReceiptFlowState {
  step: ReceiptStep;
  image?: LocalFile;
  /** Absent until the image has been uploaded. */
  receiptId?: string;
  /** The translated message shown when the upload failed or no total was recognized. */
  scanErrorMessage?: string;
  split: ReceiptSplit;
  drafts: DraftDebt[];
}

export interface ReceiptFlow extends ReceiptFlowState {
  updateState: (changes: Partial<ReceiptFlowState>) => void;
  finishCapture: (image: LocalFile, result: RequestResult<Receipt>) => void;
  startReview: () => void;
}

export function useReceiptFlow(refusedWrite: QueuedWrite | undefined): ReceiptFlow {
  const { t } = useTranslation();
  const { today } = useLocalTime();
  const { formatDay } = useFormatters();
  const { homeCurrency } = useAppSelector(selectUser);

  const [state, setState] = useState((): ReceiptFlowState => {
    if (refusedWrite?.type !== 'createReceiptDebts') {
      return { step: 'capture', split: createEmptySplit(homeCurrency), drafts: [] };
    }
    const { receipt, debts, recordId } = refusedWrite;
    return {
      step: 'review',
      receiptId: recordId,
      split: restoreSplit(
        receipt,
        debts.map((debt) => debt.debtorId),
      ),
      drafts: debts.map((fields) => ({ fields, shareMinor: fields.amountMinor })),
    };
  });

  function updateState(changes: Partial<ReceiptFlowState>): void {
    setState((previousState) => ({ ...previousState, ...changes }));
  }

  function finishCapture(image: LocalFile, { data: receipt, error }: RequestResult<Receipt>): void {
    if (error) {
      const scanErrorMessage = `${getFailureMessage(error.code, t)} ${t('receipts.enterByHand')}`;
      updateState({ step: 'split', image, receiptId: undefined, scanErrorMessage });
      return;
    }
    updateState({
      step: 'split',
      image,
      receiptId: receipt.id,
      scanErrorMessage: receipt.totalMinor === null ? t('receipts.noTotal') : undefined,
      split: restoreSplit(receipt, state.split.participantIds),
    });
  }

  function startReview(): void {
    const defaultFields = {
      ...getDefaultDebtFields(today, homeCurrency),
      title: t('receipts.defaultTitle', { date: formatDay(today) }),
    };
    updateState({ step: 'review', drafts: createDrafts(state.split, state.drafts, defaultFields) });
  }

  const drafts = state.drafts.map((draft) => ({
    ...draft,
    fields: advanceDates(draft.fields, today),
  }));

  return { ...state, drafts, updateState, finishCapture, startReview };
}
