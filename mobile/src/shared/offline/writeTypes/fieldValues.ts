import type {
  Debt,
  DebtFields,
  DebtorFields,
  PaymentFields,
  PaymentMethodChange,
  ReceiptContent,
  StatusActionRequest,
  UpdateSeriesRequest,
  UserFields,
} from '@dueleaf/domain';

import type { Write } from '../queue/writes';

/** Everything that the lender enters or confirms in a write. Unsent changes can show each of them. */
export type FieldValues = Partial<
  DebtFields &
    DebtorFields &
    UserFields &
    ReceiptContent &
    Omit<PaymentFields, 'id'> &
    Omit<UpdateSeriesRequest, 'expected'> &
    Pick<StatusActionRequest, 'reason' | 'message'> &
    Pick<PaymentMethodChange, 'method'> &
    Pick<
      Debt,
      | 'status'
      | 'outstandingMinor'
      | 'claimedAmountMinor'
      | 'claimedAt'
      | 'disputeMessage'
      | 'disputedAt'
      | 'groupTitle'
    >
>;

export type FieldName = keyof FieldValues;

export function listFieldNames(values: FieldValues): FieldName[] {
  return Object.keys(values) as FieldName[];
}

/** Returns the values that `write` sets on its record. */
export function getWrittenValues(write: Write): FieldValues {
  return 'fields' in write ? write.fields : {};
}
