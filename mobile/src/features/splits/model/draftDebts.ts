import {
  buildDebt,
  computeShares,
  type Debt,
  type DebtFields,
  type Debtor,
  isRemindedByLender,
  pickFields,
  type RuleContext,
  startFirstReminder,
} from '@dueleaf/domain';

import { findSplitDebtor, type GroupSettings, type SplitState } from './splitState';
import { getChangedFields } from '../../../shared/forms/getChangedFields';
import type { Account } from '../../../shared/offline/account/account';
import { advanceDates, getDefaultDebtFields } from '../../debts/model/debtFormValues';
import {
  getAutomaticChoice,
  getInitialChoice,
  listUsableChannels,
  REMINDED_BY_LENDER,
  type ReminderChoice,
  type ReminderSender,
} from '../../debts/model/reminderChoice';

export interface DraftDebt {
  fields: DebtFields;
  /** The computed share. `fields.amountMinor` differs from it after a manual edit. */
  shareMinor: number;
  /** Undefined if the debtor has been deleted. */
  debtor: Debtor | undefined;
}

export interface DraftRecords {
  debtors: Account['debtors'];
  /** Each list is sorted newest first. */
  debtsByDebtorId: Map<string, Debt[]>;
}

function getReminderChoice(
  { sender }: GroupSettings,
  debtor: Debtor | undefined,
  latestDebt: Debt | undefined,
  context: RuleContext,
): ReminderChoice {
  if (sender === 'lender' || !debtor || !listUsableChannels(debtor, context).includes('email')) {
    return REMINDED_BY_LENDER;
  }
  return sender === 'dueleaf'
    ? getAutomaticChoice(debtor, context)
    : getInitialChoice(debtor, latestDebt, context);
}

/**
 * Returns one draft per debtor with a share. Applies each debtor's edit, but ignores its
 * `amountMinor` once the computed share or the currency has changed.
 */
export function createDrafts(
  state: SplitState,
  { debtors, debtsByDebtorId }: DraftRecords,
  context: RuleContext,
): DraftDebt[] {
  const { split, settings, editsByDebtorId } = state;
  const { currency } = split;
  const shares = computeShares(split).debtorShares.filter((share) => share.amountMinor > 0);

  return shares.map(({ debtorId, amountMinor: shareMinor }) => {
    const debtor = findSplitDebtor(state, debtors, debtorId);
    const edit = editsByDebtorId[debtorId];
    const isShareUnchanged =
      edit?.share.amountMinor === shareMinor && edit.share.currency === currency;
    const fields = {
      ...getDefaultDebtFields(context.today, currency),
      ...pickFields(settings, [
        'title',
        'startDate',
        'dueDate',
        'reminderIntervalDays',
        'reminderTone',
      ]),
      ...getReminderChoice(settings, debtor, debtsByDebtorId.get(debtorId)?.[0], context),
      ...edit?.fields,
      debtorId,
      amountMinor: isShareUnchanged ? (edit.fields.amountMinor ?? shareMinor) : shareMinor,
    };
    return { fields: advanceDates(fields, context.today), shareMinor, debtor };
  });
}

export function getGroupSender(debts: DebtFields[]): ReminderSender {
  return debts.every(isRemindedByLender) ? 'lender' : 'dueleaf';
}

/** Adds the differences between `editedFields` and `draft` to the edit of its debtor. */
export function applyDraftEdit(
  state: SplitState,
  draft: DraftDebt,
  editedFields: DebtFields,
): SplitState {
  const { debtorId, currency, channels, remindersPaused } = editedFields;
  const changedFields = getChangedFields(editedFields, draft.fields);
  // `channels` and `remindersPaused` are valid only in some combinations, so both are stored.
  const hasReminderChange = 'channels' in changedFields || 'remindersPaused' in changedFields;

  const edit = {
    fields: {
      ...state.editsByDebtorId[debtorId]?.fields,
      ...changedFields,
      ...(hasReminderChange && { channels, remindersPaused }),
      amountMinor: editedFields.amountMinor,
    },
    share: { amountMinor: draft.shareMinor, currency },
  };
  return { ...state, editsByDebtorId: { ...state.editsByDebtorId, [debtorId]: edit } };
}

/** Whether saving `draft` queues its first reminder email immediately. */
export function isEmailedOnSave({ fields, debtor }: DraftDebt, context: RuleContext): boolean {
  if (!debtor || !listUsableChannels(debtor, context).includes('email')) {
    return false;
  }

  const debt = buildDebt({ ...fields, id: '', debtorName: debtor.name }, context);
  const { deliveries } = startFirstReminder(debt, undefined, context);
  return deliveries.some(({ channel }) => channel === 'email');
}
