import type { Attachment } from '@dueleaf/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectAccount } from '../../../shared/offline/accountSelectors';
import { sortByNewest } from '../../../shared/offline/sortRecords';
import type { RootState } from '../../../shared/store/rootState';

/** A stored attachment, or a picked file whose copy is saved under `id`. */
export type AttachedFile = Pick<Attachment, 'id' | 'fileName' | 'mimeType' | 'sizeBytes'>;

export function isImageFile(file: AttachedFile): boolean {
  return file.mimeType.startsWith('image/');
}

/** Oldest first. */
export const selectAttachmentsOfDebt = createSelector(
  [
    (state: RootState) => selectAccount(state).attachments,
    (_state: RootState, debtId: string | undefined) => debtId,
  ],
  (attachments, debtId) =>
    sortByNewest(attachments)
      .filter((attachment) => attachment.debtId === debtId)
      .reverse(),
);
