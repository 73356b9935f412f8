import fc from 'fast-check';

import { createDevice } from '../../../../test/device';
import { buildDebtCreation, buildDebtorCreation, startTestRuntime } from '../../../../test/runtime';
import { createLender } from '../../../../test/server';
import { selectDebtors, selectDebts } from '../account/accountSelectors';
import { selectNextWrite, selectUnsentWrites } from '../queue/queueSelectors';

const WRITE_COUNT = Number(process.env.WRITE_COUNT ?? 300);
const SEED = Number(process.env.SEED ?? 1);

const stepArbitrary = fc.record({
  operation: fc.constantFrom(
    ...['createDebtor', 'renameDebtor', 'createDebt', 'createDebt', 'createDebt'],
    ...['editDebt', 'editDebt', 'editDebt', 'mark-paid', 'cancel', 'deleteDebt'],
  ),
  targetIndex: fc.nat(),
  nextAction: fc.constantFrom('continue', 'continue', 'synchronize', 'synchronize', 'restart'),
});
const faultArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constant('none') },
  { weight: 1, arbitrary: fc.constantFrom('droppedRequest', 'lostResponse', 'serverError') },
);

/** Returns a valid write for `step`, and records its expected effect in `model`. */
function buildWriteAndUpdateModel(model, { operation, targetIndex }, sequenceNumber) {
  const debtorIds = Object.keys(model.debtorNames);
  const debtorId = debtorIds[targetIndex % debtorIds.length];
  const debtId = model.openDebtIds[targetIndex % model.openDebtIds.length];
  const name = `Debtor ${sequenceNumber}`;

  if (operation === 'createDebtor' || !debtorId) {
    const write = buildDebtorCreation({ name });
    model.debtorNames[write.recordId] = name;
    return write;
  }
  if (operation === 'renameDebtor') {
    model.debtorNames[debtorId] = name;
    return { type: 'updateDebtor', recordId: debtorId, fields: { name } };
  }
  if (operation === 'createDebt' || !debtId) {
    const write = buildDebtCreation({ debtorId, amountMinor: sequenceNumber });
    model.openDebtIds.push(write.recordId);
    recordEvent(model, 'created', write.recordId, sequenceNumber);
    return write;
  }
  if (operation === 'editDebt') {
    recordEvent(model, 'edited', debtId, sequenceNumber);
    return { type: 'updateDebt', recordId: debtId, fields: { amountMinor: sequenceNumber } };
  }

  model.openDebtIds = model.openDebtIds.filter((id) => id !== debtId);
  if (operation === 'deleteDebt') {
    delete model.debtAmounts[debtId];
    model.events = model.events.filter((event) => event.debtId !== debtId);
    return { type: 'deleteDebt', recordId: debtId };
  }
  recordEvent(
    model,
    operation === 'cancel' ? 'cancelled' : 'paid',
    debtId,
    model.debtAmounts[debtId],
  );
  return { type: 'changeDebtStatus', recordId: debtId, action: operation };
}

function recordEvent(model, type, debtId, amountMinor) {
  model.debtAmounts[debtId] = amountMinor;
  model.events.push({ type, debtId, amountMinor });
}

/** Returns the audit events of the lender's own actions, oldest first. */
async function fetchLenderEvents(lender) {
  const events = [];
  let page = { nextCursor: '' };
  while (page.nextCursor !== null) {
    const cursorParameter = page.nextCursor && `&cursor=${page.nextCursor}`;
    page = await lender.callApi('GET', `/activity?limit=200${cursorParameter}`);
    events.push(...page.items.filter((event) => event.actor === 'lender'));
  }
  return events.reverse().map(({ type, debtId, amountMinor }) => ({ type, debtId, amountMinor }));
}

function getFieldValuesById(records, fieldName) {
  return Object.fromEntries(records.map((record) => [record.id, record[fieldName]]));
}

it(
  `applies ${WRITE_COUNT} random writes exactly once and in order, despite faults and restarts`,
  async () => {
    const lender = await createLender({ plan: 'pro' });
    const device = await createDevice(lender);
    const faults = fc.sample(faultArbitrary, { seed: SEED, numRuns: WRITE_COUNT * 4 });
    device.network.injectFaults(() => faults.pop() ?? 'none');
    const model = { debtorNames: {}, debtAmounts: {}, openDebtIds: [], events: [] };
    const steps = fc.sample(stepArbitrary, { seed: SEED, numRuns: WRITE_COUNT, unbiased: true });
    let runtime = await startTestRuntime(device);

    for (const [index, step] of steps.entries()) {
      runtime.enqueue(buildWriteAndUpdateModel(model, step, index + 1));
      if (step.nextAction === 'synchronize') {
        await runtime.synchronize();
      } else if (step.nextAction === 'restart') {
        // Not awaited, so that a request of the old runtime can still be in flight.
        runtime.stop();
        // The preset's mocks record their listeners, which would keep every old store in memory.
        jest.clearAllMocks();
        runtime = await startTestRuntime(device);
      }
    }
    while (runtime.select(selectNextWrite)) {
      await runtime.synchronize();
    }
    device.network.reconnect();
    await runtime.synchronize();

    expect(runtime.select(selectUnsentWrites)).toEqual([]);
    expect(await fetchLenderEvents(lender)).toEqual(model.events);
    expect(getFieldValuesById(runtime.select(selectDebts), 'amountMinor')).toEqual(
      model.debtAmounts,
    );
    expect(getFieldValuesById(runtime.select(selectDebtors), 'name')).toEqual(model.debtorNames);
  },
  120_000 + WRITE_COUNT * 200,
);
