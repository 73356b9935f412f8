import { settleWrite, writeResponseSchema } from './settleWrite';
import { uploadProgressed } from './syncStatusSlice';
import type { RequestFailure } from '../../api/requestResult';
import { uploadFile } from '../../api/uploadFile';
import type { AppThunk } from '../../store/rootState';
import { writeRefused } from '../queue/writeQueueSlice';
import type { QueuedUpload } from '../queue/writes';
import { getWriteType } from '../writeTypes/writeTypes';

/** Resolves with the failure if `upload` must be sent again. */
export function sendUpload(
  upload: QueuedUpload,
  controller: AbortController,
): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch, _getState, { services }) => {
    const { recordId, idempotencyKey } = upload;
    const uri = await services.fileStore.getCopyUri(recordId);
    if (!uri) {
      dispatch(writeRefused({ idempotencyKey, code: 'file_missing' }));
      return null;
    }

    dispatch(uploadProgressed({ recordId, fraction: 0 }));
    const { error } = await dispatch(
      uploadFile({
        url: getWriteType(upload).getRequest(upload).url,
        headers: { 'Idempotency-Key': idempotencyKey },
        responseSchema: writeResponseSchema,
        ownerId: upload.ownerId,
        controller,
        fields: { id: recordId },
        file: { ...upload.file, uri },
        onProgress: (fraction) => dispatch(uploadProgressed({ recordId, fraction })),
      }),
    );
    dispatch(uploadProgressed(null));
    return dispatch(settleWrite(upload, error));
  };
}
