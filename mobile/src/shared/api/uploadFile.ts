import { REQUEST_TIMEOUT_MS } from './createHttpClient';
import type { ApiRequest, RequestResult } from './requestResult';
import { sendApiRequest, SESSION_ENDED_FAILURE } from './sendApiRequest';
import type { LocalFile } from '../services/files';
import type { AppThunk } from '../store/rootState';

const MAX_SOCKET_BUFFER_BYTES = 2_000_000;
const MIN_BYTES_PER_MS = 20;

interface Upload extends Pick<ApiRequest, 'url' | 'headers' | 'responseSchema'> {
  /** The request is sent only if this user is still signed in after `createFormPart` resolves. */
  ownerId: string;
  fields: Record<string, string>;
  file: LocalFile;
  onProgress?: (fraction: number) => void;
  /** Cancels the upload when aborted. */
  controller?: AbortController;
}

/** Posts `file` as multipart form data. It times out only when it stops making progress. */
export function uploadFile<Data>({
  ownerId,
  fields,
  file,
  onProgress,
  controller = new AbortController(),
  ...request
}: Upload): AppThunk<Promise<RequestResult<Data>>> {
  return async (dispatch, getState, { services }) => {
    const formData = new FormData();
    Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
    formData.append('file', await services.fileStore.createFormPart(file));
    if (getState().session?.user.id !== ownerId) {
      return { error: SESSION_ENDED_FAILURE };
    }

    let timer: ReturnType<typeof setTimeout> | undefined;
    function restartTimeout(progress: number): void {
      // `progress` counts bytes written to the socket buffer, so at 1 the timeout is extended by
      // the time needed to transmit that buffer.
      const bufferedBytes = progress < 1 ? 0 : Math.min(file.sizeBytes, MAX_SOCKET_BUFFER_BYTES);
      clearTimeout(timer);
      timer = setTimeout(
        () => controller.abort(),
        REQUEST_TIMEOUT_MS + bufferedBytes / MIN_BYTES_PER_MS,
      );
    }

    restartTimeout(0);
    return dispatch(
      sendApiRequest<Data>({
        ...request,
        method: 'POST',
        data: formData,
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: ({ progress = 0 }) => {
          restartTimeout(progress);
          onProgress?.(progress);
        },
      }),
    ).finally(() => clearTimeout(timer));
  };
}
