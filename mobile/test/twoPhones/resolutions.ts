import { pickFields } from '@dueleaf/domain';

import { buildEdit } from './lenderWrites';
import { getRuleContext, listDebtRecords, pickItem } from './simulation';
import { advanceDates } from '../../src/features/debts/model/debtFormValues';
import { predictConfirmation } from '../../src/features/sync/model/describeConflict';
import { selectAccount, selectDebtors } from '../../src/shared/offline/account/accountSelectors';
import { findConflict, hasCompetingValues } from '../../src/shared/offline/queue/conflicts';
import { findLaterEdits } from '../../src/shared/offline/queue/corrections';
import {
  selectRefusedWrites,
  selectUnsentWrites,
} from '../../src/shared/offline/queue/queueSelectors';
import { confirmWriteAgain, keepNewValues } from '../../src/shared/offline/queue/resolveConflict';
import { selectCorrectionDraft } from '../../src/shared/offline/queue/useRefusedWrite';
import { findOrphanedWrites } from '../../src/shared/offline/queue/writeDependencies';
import { writeDiscarded } from '../../src/shared/offline/queue/writeQueueSlice';
import { getWrittenValues } from '../../src/shared/offline/writeTypes/fieldValues';

function confirmAgain({ simulation, phone, account, write }) {
  const confirmation =
    write.refusalCode === 'record_changed' &&
    predictConfirmation(write, account, getRuleContext(phone));
  if (!confirmation) {
    return;
  }

  for (const { debtId, amountMinor, currency, paidDate } of confirmation.newPayments ?? []) {
    simulation.confirmedPayments.push({
      debtId,
      amountMinor,
      // A typed amount is confirmed only in the currency in which it was typed.
      currency: write.type === 'createPayment' ? write.expected.currency : currency,
      debtorId: account.debts[debtId].debtorId,
      paidDate,
    });
  }
  const { newValues, changedFields } = findConflict(write, account);
  simulation.untrackTexts(
    write.type === 'deleteDebt'
      ? listDebtRecords(account, write.recordId)
      : pickFields(newValues, changedFields),
  );
  phone.runtime.dispatch(confirmWriteAgain(write, account));
}

function keepCurrent({ simulation, phone, account, write }) {
  const conflict = write.refusalCode === 'record_changed' && findConflict(write, account);
  if (conflict && hasCompetingValues(conflict)) {
    simulation.untrackTexts(pickFields(conflict.ownValues, conflict.changedFields));
    phone.runtime.dispatch(keepNewValues(write, account));
  }
}

function correctDebt({ simulation, phone, account, write }) {
  const { runtime } = phone;
  const draft = runtime.select((state) => selectCorrectionDraft(state, write.idempotencyKey));
  const [debtor] = runtime.select(selectDebtors);
  if (!debtor || (draft?.type !== 'createDebt' && draft?.type !== 'updateDebt')) {
    return;
  }

  // Of several values that the lender typed into one field, only the last must be kept.
  const foldedWrites = [write, ...findLaterEdits(runtime.select(selectUnsentWrites), write)];
  for (const name of ['title', 'notes']) {
    simulation.untrackTexts(foldedWrites.flatMap(({ fields }) => fields[name] ?? []).slice(0, -1));
  }

  const { type, recordId, fields } = draft;
  const correction =
    type === 'createDebt'
      ? {
          type,
          recordId,
          fields: { ...advanceDates(fields, getRuleContext(phone).today), debtorId: debtor.id },
        }
      : buildEdit({ simulation, debt: account.debts[recordId] }, fields);
  runtime.enqueue(correction, write.idempotencyKey);
}

function discardWrite({ simulation, phone: { runtime }, write }) {
  const orphanedWrites = findOrphanedWrites(runtime.select(selectUnsentWrites), write);
  simulation.untrackTexts([write, ...orphanedWrites].map(getWrittenValues));
  runtime.dispatch(writeDiscarded(write.idempotencyKey));
}

/** The buttons of Unsent changes. Each does nothing for a write that does not offer it. */
export const RESOLUTIONS = { confirmAgain, keepCurrent, correctDebt, discardWrite };

export function resolveRefusedWrite(simulation, phone, { operation, targetIndex }) {
  const write = pickItem(phone.runtime.select(selectRefusedWrites), targetIndex);
  if (write) {
    RESOLUTIONS[operation]({
      simulation,
      phone,
      account: phone.runtime.select(selectAccount),
      write,
    });
  }
}
