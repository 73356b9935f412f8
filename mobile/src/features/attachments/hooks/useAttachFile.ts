import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import type { AttachedFile } from '../model/attachedFile';

export function useAttachFile(): (debtId: string, file: AttachedFile) => void {
  const submitWrite = useSubmitWrite();

  return (debtId, { id, ...file }) =>
    submitWrite({ type: 'createAttachment', recordId: id, debtId, file });
}
