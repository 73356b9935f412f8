import { useState } from 'react';

import { findCorrection } from './corrections';
import { selectUnsentWrite, selectUnsentWrites } from './queueSelectors';
import type { QueuedWrite } from './writes';
import type { RootState } from '../../store/rootState';
import { useAppStore } from '../../store/storeHooks';
import { selectAccount, selectRefusalCode } from '../account/accountSelectors';

/** Returns the refused write with `idempotencyKey` as its form opens it. */
export function selectCorrectionDraft(
  state: RootState,
  idempotencyKey: string | undefined,
): QueuedWrite | undefined {
  const write = selectUnsentWrite(state, idempotencyKey);
  const correction =
    write && findCorrection(selectUnsentWrites(state), write, selectAccount(state));
  return correction
    ? { ...correction.draft, refusalCode: selectRefusalCode(state, write) }
    : undefined;
}

/** Returns the refused write that an editor was opened to correct, even after it has left the queue. */
export function useRefusedWrite(refusedKey: string | undefined): QueuedWrite | undefined {
  const store = useAppStore();
  const [write] = useState(() => selectCorrectionDraft(store.getState(), refusedKey));
  return write;
}
