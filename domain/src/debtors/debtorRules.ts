import type { CreateDebtorRequest, Debtor, DebtorActionRequest } from './debtorSchemas';
import { removeTrunkPrefix } from './phoneNumber';
import { ApiError, throwNotFound } from '../api/ApiError';
import type { Debt } from '../debts/debtSchemas';
import { isOpenStatus } from '../debts/debtStatus';
import type { Series } from '../recurrence/seriesSchemas';
import { type Channel, CHANNELS } from '../reminders/reminderSettings';
import type { Changes } from '../rules/changes';
import { checkExpectedValues } from '../rules/expectedValues';
import type { RuleContext } from '../rules/ruleContext';

/** A debtor with all of their debts and series. */
export interface DebtorRecords {
  debtor: Debtor;
  debts: Debt[];
  series: Series[];
}

export function getDebtorById(debtors: Debtor[], debtorId: string): Debtor {
  return debtors.find(({ id }) => id === debtorId) ?? throwNotFound('debtor', debtorId);
}

/** Returns the channels of the open debts and the active series. */
export function listChannelsInUse({ debts, series }: Omit<DebtorRecords, 'debtor'>): Channel[] {
  const channels = [
    ...debts.filter(({ status }) => isOpenStatus(status)).flatMap((debt) => debt.channels),
    ...series.filter(({ active }) => active).flatMap(({ template }) => template.channels),
  ];
  return CHANNELS.filter((channel) => channels.includes(channel));
}

export function isDebtorInUse({ debts, series }: Omit<DebtorRecords, 'debtor'>): boolean {
  return debts.some(({ status }) => isOpenStatus(status)) || series.some(({ active }) => active);
}

export function buildDebtor(
  request: CreateDebtorRequest & { id: string },
  context: RuleContext,
): Debtor {
  return {
    email: null,
    contactRef: null,
    language: null,
    ...request,
    phone: request.phone ? removeTrunkPrefix(request.phone) : null,
    ownerId: context.ownerId,
    optedOutChannels: [],
    refusedChannels: [],
    statementToken: context.createLinkToken(),
    statementSentChannels: [],
    createdAt: context.now,
  };
}

export function applyDebtorDeletion(
  records: DebtorRecords,
  { expected }: DebtorActionRequest,
): Changes {
  const { debtor, series } = records;

  checkExpectedValues(debtor, expected);
  if (isDebtorInUse(records)) {
    throw new ApiError('debtor_in_use', `debtor ${debtor.id} has an open debt or an active series`);
  }
  return { deletedDebtorIds: [debtor.id], deletedSeriesIds: series.map(({ id }) => id) };
}
