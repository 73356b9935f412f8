import { randomUUID } from 'node:crypto';

import { addCleanup, removeCleanup } from './cleanups';
import { buildDebtFields, generateEmail } from './server';
import { startRuntime } from '../src/app/startRuntime';
import { createI18n } from '../src/shared/i18n/createI18n';
import { enqueueWrite } from '../src/shared/offline/queue/enqueueWrite';

/** Starts the app's store and sync engine on `device`, without any screen. */
export async function startTestRuntime(device) {
  const { store, services, stop } = await startRuntime(device.services, createI18n());
  addCleanup(stop);

  return {
    dispatch: store.dispatch,
    stop: () => stop().then(() => removeCleanup(stop)),
    synchronize: () => services.syncEngine.synchronize(),
    enqueue: (write, replacedKey?) => store.dispatch(enqueueWrite(write, replacedKey)),
    select: (selector) => selector(store.getState()),
  };
}

export function buildDebtorCreation(fields = {}) {
  return {
    type: 'createDebtor',
    recordId: randomUUID(),
    fields: { name: 'Ana Ruiz', email: generateEmail(), phone: null, contactRef: null, ...fields },
  };
}

export function buildDebtCreation(fields) {
  return { type: 'createDebt', recordId: randomUUID(), fields: buildDebtFields(fields) };
}
