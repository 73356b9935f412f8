import {
  type Balance,
  type BillSplit,
  type CalendarDate,
  createEmptySplit,
  type Currency,
  type DebtFields,
  type Debtor,
  type ReminderTone,
} from '@dueleaf/domain';

import { hasTotalOrItems } from './splitEdits';
import type { Account } from '../../../shared/offline/account/account';
import type { LocalFile } from '../../../shared/services/files';
import { getDefaultDebtFields } from '../../debts/model/debtFormValues';
import type { ReminderSender } from '../../debts/model/reminderChoice';

export type SplitStepName = 'capture' | 'split' | 'review';

/** The values that apply to every debt of a split, unless its `DraftEdit` replaces them. */
export interface GroupSettings extends Pick<
  DebtFields,
  'title' | 'startDate' | 'dueDate' | 'reminderIntervalDays' | 'reminderTone'
> {
  /** While it is undefined, `getInitialChoice` decides for each debtor. */
  sender?: ReminderSender;
}

/** What the lender changed for one debtor. */
export interface DraftEdit {
  fields: Partial<DebtFields>;
  /** The computed share that `fields.amountMinor` replaces. */
  share: Balance;
}

export interface SplitState {
  step: SplitStepName;
  image?: LocalFile;
  /** Absent until the image has been uploaded. */
  receiptId?: string;
  /** The translated message shown when the upload or the recognition failed. */
  scanErrorMessage?: string;
  split: BillSplit;
  /** The people added by name, who become debtors when the split is saved. */
  newDebtors: Debtor[];
  settings: GroupSettings;
  editsByDebtorId: Record<string, DraftEdit>;
}

export function createSplitState(
  today: CalendarDate,
  currency: Currency,
  reminderTone: ReminderTone,
): SplitState {
  const { title, startDate, dueDate, reminderIntervalDays } = getDefaultDebtFields(today, currency);
  return {
    step: 'split',
    split: createEmptySplit(currency),
    newDebtors: [],
    settings: { title, startDate, dueDate, reminderIntervalDays, reminderTone },
    editsByDebtorId: {},
  };
}

export function hasPhoto({ image, receiptId }: SplitState): boolean {
  return image !== undefined || receiptId !== undefined;
}

export function hasInput(state: SplitState): boolean {
  return hasPhoto(state) || hasTotalOrItems(state.split) || state.split.participantIds.length > 0;
}

/** Returns undefined for a debtor who has been deleted. */
export function findSplitDebtor(
  { newDebtors }: SplitState,
  debtors: Account['debtors'],
  debtorId: string,
): Debtor | undefined {
  return debtors[debtorId] ?? newDebtors.find(({ id }) => id === debtorId);
}
