import type { Currency, Receipt } from '@dueleaf/domain';
import { useEffect, useRef, useState } from 'react';

import type { RequestResult } from '../../../shared/api/requestResult';
import { uploadFile } from '../../../shared/api/uploadFile';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import type { LocalFile } from '../../../shared/services/files';
import { useAppDispatch, useAppSelector } from '../../../shared/store/storeHooks';

interface ReceiptUpload {
  /** The uploaded fraction, or null while no upload is in progress. */
  progress: number | null;
  /** Resolves with null if the upload is cancelled. */
  uploadReceipt: (
    image: LocalFile,
    fields: { currency: Currency; recognize: 'true' | 'false' },
  ) => Promise<RequestResult<Receipt> | null>;
  cancelUpload: () => void;
}

export function useReceiptUpload(): ReceiptUpload {
  const dispatch = useAppDispatch();
  const ownerId = useAppSelector((state) => selectUser(state).id);
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  function cancelUpload(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
  }

  useEffect(() => cancelUpload, []);

  return {
    progress,
    cancelUpload,
    uploadReceipt: async (file, fields) => {
      const controller = new AbortController();
      controllerRef.current = controller;
      setProgress(0);
      const result = await dispatch(
        uploadFile<Receipt>({
          url: '/receipts',
          ownerId,
          fields,
          file,
          controller,
          onProgress: setProgress,
        }),
      ).finally(() => setProgress(null));
      return controllerRef.current === controller ? result : null;
    },
  };
}
