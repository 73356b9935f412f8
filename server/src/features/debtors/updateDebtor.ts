import {
  type Channel,
  CHANNELS,
  type Debtor,
  getChannelAddress,
  type UpdateDebtorRequest,
} from '@dueleaf/domain';

import { getDebtor, listChannelsInUse, updateDebtorRow } from './debtorRepository';
import { createFieldError } from '../../http/ApiError';
import { createLinkToken } from '../../security/tokens';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { listOpenDebtRows, updateDebtRows } from '../debts/debtRepository';
import { NO_REPLIES } from '../debts/setDebtStatus';
import { deleteDeliveriesOfDebt } from '../reminders/deliveryRepository';
import { getRestartedSchedule } from '../schedule/debtSchedule';

async function checkRequiredAddresses(
  transaction: LenderTransaction,
  debtor: Debtor,
): Promise<void> {
  for (const channel of await listChannelsInUse(transaction, debtor.id)) {
    if (getChannelAddress(debtor, channel) === null) {
      const field = channel === 'email' ? 'email' : 'phone';
      const message = `${field} is required while an open debt or active series uses ${channel}`;
      throw createFieldError('address_in_use', field, message);
    }
  }
}

/** The old links and reminders may have gone to the wrong person, or to nobody. */
async function resetOpenDebts(
  transaction: LenderTransaction,
  debtorId: string,
  replacedChannels: Channel[],
): Promise<void> {
  const debts = await listOpenDebtRows(transaction, debtorId);
  await updateDebtRows(
    transaction,
    debts.map((debt) => ({
      id: debt.id,
      viewToken: createLinkToken(),
      failedChannels: debt.failedChannels.filter((channel) => !replacedChannels.includes(channel)),
    })),
  );

  const affectedDebts = debts.filter((debt) =>
    replacedChannels.some((channel) => debt.channels.includes(channel)),
  );
  await updateDebtRows(
    transaction,
    affectedDebts.map((debt) => ({
      id: debt.id,
      ...NO_REPLIES,
      ...getRestartedSchedule(transaction, debt),
    })),
  );
  for (const debt of affectedDebts) {
    await deleteDeliveriesOfDebt(transaction, debt.id);
  }
}

export async function updateDebtor(
  transaction: LenderTransaction,
  id: string,
  request: UpdateDebtorRequest,
): Promise<string> {
  const previous = await getDebtor(transaction, id);
  const debtor = { ...previous, ...request };

  const replacedChannels = CHANNELS.filter((channel) => {
    const previousAddress = getChannelAddress(previous, channel);
    return previousAddress !== null && previousAddress !== getChannelAddress(debtor, channel);
  });
  if (replacedChannels.length > 0) {
    await checkRequiredAddresses(transaction, debtor);
    await resetOpenDebts(transaction, id, replacedChannels);
  }

  await updateDebtorRow(transaction, id, debtor);
  return id;
}
