import type { DebtorRecords } from './debtorRules';
import type { Debtor, MergeDebtorsRequest } from './debtorSchemas';
import { listReplacedChannels, replaceAddresses } from './replaceAddresses';
import { createFieldError } from '../api/ApiError';
import { updateDebt } from '../debts/debtState';
import { type Channel, CHANNELS, getChannelAddress } from '../reminders/reminderSettings';
import type { Changes } from '../rules/changes';
import { checkExpectedValues } from '../rules/expectedValues';
import type { RuleContext } from '../rules/ruleContext';

/** Returns `debtor` with each empty field filled from `source`. */
export function mergeDebtorFields(debtor: Debtor, source: Debtor): Debtor {
  // An opt-out or refusal belongs to its address.
  const mergeChannels = (field: 'optedOutChannels' | 'refusedChannels'): Channel[] =>
    CHANNELS.filter((channel) =>
      (getChannelAddress(debtor, channel) ? debtor : source)[field].includes(channel),
    );

  return {
    ...debtor,
    email: debtor.email ?? source.email,
    phone: debtor.phone ?? source.phone,
    contactRef: debtor.contactRef ?? source.contactRef,
    language: debtor.language ?? source.language,
    optedOutChannels: mergeChannels('optedOutChannels'),
    refusedChannels: mergeChannels('refusedChannels'),
  };
}

/** Moves the debts and series of `source` to `debtor`, and deletes `source` with its statement. */
export function applyDebtorMerge(
  { debtor, source }: { debtor: Debtor; source: DebtorRecords },
  { expected, sourceExpected }: MergeDebtorsRequest,
  context: RuleContext,
): Changes {
  if (source.debtor.id === debtor.id) {
    throw createFieldError(
      'invalid_input',
      'sourceDebtorId',
      `sourceDebtorId must differ from id ${debtor.id}`,
    );
  }
  checkExpectedValues(debtor, expected);
  checkExpectedValues(source.debtor, sourceExpected);

  const mergedDebtor = mergeDebtorFields(debtor, source.debtor);
  const droppedChannels = listReplacedChannels(source.debtor, mergedDebtor);
  const values = { debtorId: debtor.id, debtorName: debtor.name };

  return {
    updatedDebtors: [mergedDebtor],
    updatedDebts: source.debts.map((debt) =>
      updateDebt(replaceAddresses(debt, droppedChannels, context), values, context),
    ),
    updatedSeries: source.series.map((series) => ({ ...series, debtorId: debtor.id })),
    deletedDebtorIds: [source.debtor.id],
  };
}
