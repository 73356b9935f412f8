import { randomUUID } from 'node:crypto';

import { reviewImportRows } from '@dueleaf/domain';

import { buildImportWrite } from '../../src/features/imports/model/importWrites';
import { selectDebts, selectRuleContext } from '../../src/shared/offline/account/accountSelectors';
import { createDevice } from '../device';
import { startTestRuntime } from '../runtime';
import { createLender } from '../server';

async function setUpImport(debtCount, debtorCount) {
  const runtime = await startTestRuntime(await createDevice(await createLender({ plan: 'pro' })));
  await runtime.synchronize();
  const rows = Array.from({ length: debtCount }, (_, index) => ({
    debtorName: `Student ${index % debtorCount}`,
    email: `student${index % debtorCount}@example.com`,
    phone: null,
    title: `Lesson ${index}`,
    amountMinor: 2500,
    currency: 'EUR',
    notes: null,
  }));
  const reviewedRows = reviewImportRows(rows, { debts: [], debtors: [] }, '');
  return {
    runtime,
    write: buildImportWrite(reviewedRows, runtime.select(selectRuleContext), randomUUID),
  };
}

it('fits 2,000 debts of 2,000 new debtors in the write queue', async () => {
  const { runtime, write } = await setUpImport(2000, 2000);

  runtime.enqueue(write);

  expect(runtime.select(selectDebts)).toHaveLength(2000);
});
