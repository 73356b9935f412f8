import { type DebtorRecords, listChannelsInUse } from './debtorRules';
import type { Debtor, UpdateDebtorRequest } from './debtorSchemas';
import { removeTrunkPrefix } from './phoneNumber';
import { listReplacedChannels, replaceAddresses, wasLinkSent } from './replaceAddresses';
import { createFieldError } from '../api/ApiError';
import { remindNewRecipient } from '../reminders/reminderSchedule';
import { type Channel, getChannelAddress, removeChannels } from '../reminders/reminderSettings';
import { clearReplies } from '../replies/clearReplies';
import type { Changes } from '../rules/changes';
import { checkExpectedValues } from '../rules/expectedValues';
import type { RuleContext } from '../rules/ruleContext';

function checkRequiredAddresses(records: DebtorRecords): void {
  for (const channel of listChannelsInUse(records)) {
    if (getChannelAddress(records.debtor, channel) === null) {
      const field = channel === 'email' ? 'email' : 'phone';
      const message = `${field} is required while an open debt or active series uses ${channel}`;
      throw createFieldError('address_in_use', field, message);
    }
  }
}

function resetChannels(debtor: Debtor, channels: Channel[], context: RuleContext): Debtor {
  const wasStatementSent = channels.some((channel) =>
    debtor.statementSentChannels.includes(channel),
  );
  return {
    ...debtor,
    ...(wasStatementSent
      ? { statementToken: context.createLinkToken(), statementSentChannels: [] }
      : {}),
    optedOutChannels: removeChannels(debtor.optedOutChannels, channels),
    refusedChannels: removeChannels(debtor.refusedChannels, channels),
  };
}

export function applyDebtorEdit(
  records: DebtorRecords,
  { expected, wasAddressWrong, ...fields }: UpdateDebtorRequest,
  context: RuleContext,
): Changes {
  checkExpectedValues(records.debtor, expected);
  const debtor = {
    ...records.debtor,
    ...fields,
    ...(fields.phone ? { phone: removeTrunkPrefix(fields.phone) } : {}),
  };
  checkRequiredAddresses({ ...records, debtor });

  const channels = listReplacedChannels(records.debtor, debtor);
  const debts = records.debts.map((debt) => {
    const updatedDebt = replaceAddresses(debt, channels, context);
    const hasWrongRecipient = wasAddressWrong && wasLinkSent(debt, channels, context.now);
    return hasWrongRecipient
      ? remindNewRecipient(clearReplies(updatedDebt, context), context)
      : updatedDebt;
  });

  return {
    updatedDebtors: [resetChannels(debtor, channels, context)],
    updatedDebts: debts.filter((debt, index) => debt !== records.debts[index]),
  };
}
