import {
  addMilliseconds,
  debtFieldsSchema,
  debtorFieldsSchema,
  findEarliestInstant,
  getLatestInstant,
  isDue,
  MINUTE_MS,
  pickFields,
} from '@dueleaf/domain';
import isEqual from 'lodash.isequal';

import { getRuleContext, listTypedTexts } from './simulation';
import { describeContent } from '../../src/features/sync/model/describeContent';
import { createI18n } from '../../src/shared/i18n/createI18n';
import { selectAccount } from '../../src/shared/offline/account/accountSelectors';
import { selectNextWrite, selectUnsentWrites } from '../../src/shared/offline/queue/queueSelectors';
import {
  forecastSendTimes,
  selectForecastRecords,
} from '../../src/shared/reminders/forecastSendTimes';
import { callServer, serverClock, setClock } from '../server';

const { t } = createI18n();

/** The fields that depend neither on the time of arrival nor on the server's jobs. */
const PREDICTED_FIELDS = {
  debtors: debtorFieldsSchema.keyof().options,
  debts: [
    ...debtFieldsSchema.keyof().options,
    'debtorName',
    'status',
    'outstandingMinor',
    'claimedAt',
    'claimedAmountMinor',
    'promisedDate',
    'disputeMessage',
  ],
  payments: ['debtId', 'amountMinor', 'currency', 'paidDate', 'note', 'claimedAt'],
};

function getPredictedValues(records) {
  return Object.entries(PREDICTED_FIELDS).map(([tableName, fieldNames]) =>
    Object.fromEntries(
      Object.values(records[tableName])
        // No screen shows the payments of a deleted debt.
        .filter(
          ({ debtId }) => !debtId || Object.values(records.debts).some(({ id }) => id === debtId),
        )
        .map((record) => [record.id, pickFields(record, fieldNames)]),
    ),
  );
}

/** Synchronizes `phone`. If its cache was current, the server must store what it predicted. */
export async function synchronizeAndCheckPrediction(simulation, { runtime }) {
  const cachedValues = getPredictedValues(runtime.select((state) => state.cache.records));
  const isCacheCurrent = isEqual(cachedValues, getPredictedValues(simulation.serverRecords));
  const hasPendingWrite = runtime.select(selectNextWrite) !== undefined;
  const predictedValues = getPredictedValues(runtime.select(selectAccount));

  await runtime.synchronize();
  await simulation.fetchServerRecords();

  if (isCacheCurrent && hasPendingWrite) {
    expect(getPredictedValues(simulation.serverRecords)).toEqual(predictedValues);
    simulation.checkCounts.prediction += 1;
  }
}

/** Each stored payment needs a confirmation of its own. */
export function checkPayments({ serverRecords, confirmedPayments, checkCounts }) {
  const unusedConfirmations = [...confirmedPayments];

  for (const { debtId, amountMinor, currency, paidDate } of serverRecords.payments) {
    const { debtorId } = serverRecords.debts.find(({ id }) => id === debtId);
    const payment = { debtId, amountMinor, currency, debtorId, paidDate };
    expect(unusedConfirmations).toContainEqual(payment);
    unusedConfirmations.splice(
      unusedConfirmations.findIndex((item) => isEqual(item, payment)),
      1,
    );
    checkCounts.payment += 1;
  }
}

function listReadableTexts(writes) {
  const context = {
    t,
    debtors: {},
    currency: 'EUR',
    formatMoney: String,
    formatDay: String,
    formatInstant: String,
  };
  return listTypedTexts(writes.map((write) => describeContent(write, context)));
}

export function checkTypedTexts({ serverRecords, phones, typedTexts, checkCounts }) {
  const unsentWrites = phones.flatMap(({ runtime }) => runtime.select(selectUnsentWrites));
  const keptTexts = [...listTypedTexts(serverRecords), ...listReadableTexts(unsentWrites)];

  expect([...typedTexts].filter((text) => !keptTexts.includes(text))).toEqual([]);
  checkCounts.refusedText += listReadableTexts(
    unsentWrites.filter(({ refusalCode }) => refusalCode),
  ).length;
}

/** Sets the clock to `instant`, and returns the ids of the `debts` that are emailed about by then. */
async function listRemindedDebtIds(debts, instant) {
  async function countEmails() {
    const { emails } = await callServer('GET', '/dev/messages');
    return debts.map(
      ({ viewToken }) => emails.filter(({ text }) => text.includes(viewToken)).length,
    );
  }

  const previousCounts = await countEmails();
  await setClock(
    getLatestInstant(instant, addMilliseconds(serverClock.getNow().toISOString(), 1000)),
  );
  const counts = await countEmails();
  return debts.filter((_debt, index) => counts[index] > previousCounts[index]).map(({ id }) => id);
}

/** Advances the clock to the earliest reminder that the synchronized `phone` forecasts. */
export async function checkNextReminder(simulation, phone) {
  const records = phone.runtime.select(selectForecastRecords);
  const debts = Object.values(records.debts);
  const sendTimes = debts.map(
    (debt) => forecastSendTimes(records, debt, getRuleContext(phone))[0] ?? null,
  );
  const sendAt = findEarliestInstant(sendTimes);
  if (!sendAt) {
    return;
  }

  function listForecastDebtIds(instant) {
    return debts.filter((_debt, index) => isDue(sendTimes[index], instant)).map(({ id }) => id);
  }

  expect(await listRemindedDebtIds(debts, addMilliseconds(sendAt, -MINUTE_MS))).toEqual([]);
  // The clock runs during the jobs, so a reminder of the following minute may be sent too.
  const remindedIds = await listRemindedDebtIds(debts, sendAt);
  expect(remindedIds).toEqual(expect.arrayContaining(listForecastDebtIds(sendAt)));
  expect(listForecastDebtIds(addMilliseconds(sendAt, MINUTE_MS))).toEqual(
    expect.arrayContaining(remindedIds),
  );
  simulation.checkCounts.reminder += 1;
}
