import { useEffect, useState } from 'react';

import { selectIsRecordPending } from '../../../shared/offline/queue/queueSelectors';
import { selectIsOffline } from '../../../shared/offline/sync/syncStatusSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/store/storeHooks';
import { type AttachmentVariant, loadAttachment } from '../api/loadAttachment';
import type { AttachedFile } from '../model/attachedFile';

interface AttachmentUri {
  /** Undefined while loading, and null after a failure. */
  uri: string | null | undefined;
  retryLoading: () => void;
}

export function useAttachmentUri(
  { id, fileName }: AttachedFile,
  variant: AttachmentVariant,
): AttachmentUri {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const isPending = useAppSelector((state) => selectIsRecordPending(state, id));
  const [uri, setUri] = useState<string | null>();
  const [retryCount, setRetryCount] = useState(0);

  // Loads again when the connection returns, and when an upload ends and its copy is deleted.
  useEffect(() => {
    dispatch(loadAttachment({ id, fileName }, variant)).then(setUri, () => setUri(null));
  }, [dispatch, id, fileName, variant, isOffline, isPending, retryCount]);

  return { uri, retryLoading: () => setRetryCount(retryCount + 1) };
}
