import type { CreateDebtorRequest, Debtor, UpdateDebtorRequest } from './debtorSchemas';
import { ApiError, createFieldError } from '../api/ApiError';
import type { Debt } from '../debts/debtSchemas';
import { updateDebt } from '../debts/debtState';
import { isOpenStatus } from '../debts/debtStatus';
import { resetRecipient } from '../debts/resetRecipient';
import type { Series } from '../recurrence/seriesSchemas';
import {
  type Channel,
  CHANNELS,
  getChannelAddress,
  removeChannels,
} from '../reminders/reminderSettings';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

/** A debtor with all of their debts and series. */
export interface DebtorRecords {
  debtor: Debtor;
  debts: Debt[];
  series: Series[];
}

/** Returns the channels of the open debts and the active series. */
export function listChannelsInUse({ debts, series }: Omit<DebtorRecords, 'debtor'>): Channel[] {
  const channels = [
    ...debts.filter(({ status }) => isOpenStatus(status)).flatMap((debt) => debt.channels),
    ...series.filter(({ active }) => active).flatMap(({ template }) => template.channels),
  ];
  return CHANNELS.filter((channel) => channels.includes(channel));
}

export function applyDebtorCreation(
  request: CreateDebtorRequest & { id: string },
  { ownerId, now }: RuleContext,
): Changes {
  const defaults = { email: null, phone: null, contactRef: null, language: null };
  return {
    newDebtors: [{ ...defaults, ...request, ownerId, optedOutChannels: [], createdAt: now }],
  };
}

function checkRequiredAddresses(records: DebtorRecords): void {
  for (const channel of listChannelsInUse(records)) {
    if (getChannelAddress(records.debtor, channel) === null) {
      const field = channel === 'email' ? 'email' : 'phone';
      const message = `${field} is required while an open debt or active series uses ${channel}`;
      throw createFieldError('address_in_use', field, message);
    }
  }
}

/** Replaces `viewToken`, because a replaced address may belong to someone else. */
function replaceLink(debt: Debt, replacedChannels: Channel[], context: RuleContext): Debt {
  const values = {
    viewToken: context.createLinkToken(),
    sentChannels: removeChannels(debt.sentChannels, replacedChannels),
    failedChannels: removeChannels(debt.failedChannels, replacedChannels),
  };
  const usesReplacedAddress = replacedChannels.some((channel) => debt.channels.includes(channel));
  return updateDebt(usesReplacedAddress ? resetRecipient(debt, context) : debt, values, context);
}

export function applyDebtorEdit(
  records: DebtorRecords,
  request: UpdateDebtorRequest,
  context: RuleContext,
): Changes {
  const debtor = { ...records.debtor, ...request };
  const replacedChannels = CHANNELS.filter((channel) => {
    const previousAddress = getChannelAddress(records.debtor, channel);
    return previousAddress !== null && previousAddress !== getChannelAddress(debtor, channel);
  });
  if (replacedChannels.length === 0) {
    return { updatedDebtors: [debtor] };
  }
  checkRequiredAddresses({ ...records, debtor });

  const optedOutChannels = removeChannels(debtor.optedOutChannels, replacedChannels);
  return {
    updatedDebtors: [{ ...debtor, optedOutChannels }],
    updatedDebts: records.debts
      .filter((debt) => isOpenStatus(debt.status))
      .map((debt) => replaceLink(debt, replacedChannels, context)),
  };
}

export function applyDebtorDeletion(records: DebtorRecords): Changes {
  const { id } = records.debtor;
  if (listChannelsInUse(records).length > 0) {
    throw new ApiError('debtor_in_use', `debtor ${id} has an open debt or an active series`);
  }
  return { deletedDebtorIds: [id], deletedSeriesIds: records.series.map((series) => series.id) };
}
