import type {
  AddressAddition,
  Balance,
  BillSplit,
  CreateDebtorRequest,
  CreatePaymentRequest,
  DebtActionRequest,
  DebtFields,
  DebtorActionRequest,
  DebtorFields,
  DeleteDebtRequest,
  DismissDisputeRequest,
  Instant,
  LenderStatusAction,
  MergeDebtorsRequest,
  Payment,
  PaymentFields,
  PaymentMethodChange,
  PaymentMethodType,
  ReceiptContent,
  StartRemindersRequest,
  StatusActionRequest,
  UpdateSeriesRequest,
  UpdateUserRequest,
  UserFields,
} from '@dueleaf/domain';

import type { FailureCode } from '../../api/requestResult';
import type { LocalFile } from '../../services/files';
import type { FieldValues } from '../writeTypes/fieldValues';

/** Up to `MAX_BATCH_ITEM_COUNT` debts and new debtors, which are created together or not at all. */
export interface BatchContent {
  debts: (DebtFields & { id: string })[];
  debtors?: (CreateDebtorRequest & { id: string })[];
  /** Shows the debts as a group. */
  groupTitle?: string;
  /** How the amounts were computed, for reopening the write. It is not sent. */
  split?: BillSplit;
}

/** The flow that queued a batch, and that reopens it after a refusal. */
export type BatchSource = 'split' | 'import';

/**
 * A change to one record. `expected` holds the values that the screen showed. A write is persisted,
 * so a new property must be optional and must be absent from the request unless it is set.
 */
export type Write = { recordId: string } & (
  | { type: 'createDebtor'; fields: DebtorFields }
  | ({
      type: 'updateDebtor';
      fields: Partial<DebtorFields>;
      wasAddressWrong?: boolean;
    } & DebtorActionRequest)
  | ({ type: 'mergeDebtors' } & MergeDebtorsRequest)
  | ({ type: 'deleteDebtor' } & DebtorActionRequest)
  | { type: 'createDebt'; fields: DebtFields }
  | ({
      type: 'updateDebt';
      fields: Partial<DebtFields>;
      applyToSeries?: boolean;
    } & DebtActionRequest)
  | ({ type: 'changeDebtStatus'; action: LenderStatusAction } & StatusActionRequest)
  | ({ type: 'dismissDispute' } & DismissDisputeRequest)
  | ({ type: 'shareDebt' } & DebtActionRequest)
  | ({ type: 'dismissFailure' } & DebtActionRequest)
  | ({ type: 'deleteDebt' } & DeleteDebtRequest)
  | ({
      type: 'createPayment';
      debtId: string;
      fields: Omit<PaymentFields, 'id'> & Pick<Payment, 'paidDate' | 'note'>;
    } & Pick<CreatePaymentRequest, 'claimedAt' | 'expected'>)
  | {
      type: 'createLumpSum';
      debtorId: string;
      fields: Omit<PaymentFields, 'id'> & Pick<Payment, 'currency' | 'paidDate' | 'note'>;
      /** `title` is shown in the list of unsent changes, and is not sent. */
      allocations: ({ debtId: string; title: string; amountMinor: number } & DebtActionRequest)[];
      /** Whether the lender has entered `allocations`, so that a correction starts with them. */
      isAllocationCustom: boolean;
      claimedAt?: Instant | null;
    }
  | { type: 'deletePayment'; debtId: string }
  | ({
      type: 'createDebtBatch';
      source: BatchSource;
      addedAddresses?: AddressAddition[];
      /** Not sent. Lets a refused import create a debtor again who was deleted meanwhile. */
      existingDebtors?: BatchContent['debtors'];
    } & BatchContent)
  | { type: 'startReminders'; items: StartRemindersRequest['debts'] }
  | ({ type: 'createReceiptDebts'; receipt: ReceiptContent } & BatchContent)
  | { type: 'createAttachment'; debtId: string; file: Omit<LocalFile, 'uri'> }
  | { type: 'deleteAttachment'; debtId: string }
  | {
      type: 'updateSeries';
      fields: Omit<UpdateSeriesRequest, 'expected'>;
      expected?: UpdateSeriesRequest['expected'];
    }
  | { type: 'updateUser'; fields: UserFields; expected?: UpdateUserRequest['expected'] }
  | {
      type: 'changePaymentMethod';
      /** A lender has at most one method of each type, so the type identifies it. */
      recordId: PaymentMethodType;
      fields: Pick<PaymentMethodChange, 'method'>;
      expected: Pick<PaymentMethodChange, 'method'>;
    }
);

export type WriteOfType<Type extends Write['type']> = Extract<Write, { type: Type }>;

export type SubmittedWrite<Type extends Write['type'] = Write['type']> = WriteOfType<Type> & {
  submittedAt: Instant;
  /** The edited record as the lender saw it, so that it can be saved again if it is deleted. */
  snapshot?: FieldValues;
};

/** Names a write in the list of unsent changes, even after its record is gone. */
export interface WriteSubject {
  name: string;
  title?: string;
  amount?: Balance;
}

export type QueuedWrite = SubmittedWrite & {
  idempotencyKey: string;
  ownerId: string;
  subject: WriteSubject;
  /**
   * An accepted write stays applied until the next pull delivers the server's version of its
   * record. A refused write is never sent again and stays until it is corrected or discarded.
   */
  status: 'pending' | 'accepted' | 'refused';
  refusalCode?: FailureCode;
};

/** The file's copy is saved under the `recordId`. */
export type QueuedUpload = Extract<QueuedWrite, { type: 'createAttachment' }>;
export type QueuedJsonWrite = Exclude<QueuedWrite, QueuedUpload>;

export function isUpload(write: QueuedWrite): write is QueuedUpload {
  return write.type === 'createAttachment';
}
