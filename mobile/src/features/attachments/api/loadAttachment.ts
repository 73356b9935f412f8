import { downloadFile } from '../../../shared/api/downloadFile';
import type { AppThunk } from '../../../shared/store/rootState';
import type { AttachedFile } from '../model/attachedFile';

export type AttachmentVariant = 'original' | 'thumbnail';

/** Resolves with a local URI: the copy that awaits upload if there is one, or else a download. */
export function loadAttachment(
  { id, fileName }: Pick<AttachedFile, 'id' | 'fileName'>,
  variant: AttachmentVariant,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    const path = variant === 'thumbnail' ? `/attachments/${id}/thumbnail` : `/attachments/${id}`;
    const copyUri = await services.fileStore.getCopyUri(id);
    return copyUri ?? dispatch(downloadFile(path, { fileName, cacheKey: `${id}-${variant}` }));
  };
}
