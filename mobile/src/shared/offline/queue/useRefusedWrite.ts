import { useState } from 'react';

import { selectRefusedWrite } from './queueSelectors';
import type { QueuedWrite } from './writes';
import { useAppSelector } from '../../store/storeHooks';

/** Returns the refused write that an editor was opened to correct, even after it has left the queue. */
export function useRefusedWrite(refusedKey: string | undefined): QueuedWrite | undefined {
  const [write] = useState(useAppSelector((state) => selectRefusedWrite(state, refusedKey)));

  return write;
}
