import type { DownloadRequest } from '../services/files';
import type { AppThunk } from '../store/rootState';

/** Downloads the API's `path` with the current session's token, and resolves with a local URI. */
export function downloadFile(
  path: string,
  target: Pick<DownloadRequest, 'fileName' | 'cacheKey'>,
): AppThunk<Promise<string>> {
  return (_dispatch, getState, { services }) =>
    services.fileStore.downloadFile({
      ...target,
      url: services.apiUrl + path,
      token: getState().session?.token ?? '',
    });
}
