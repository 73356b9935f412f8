import { MAX_ATTACHMENTS_PER_DEBT } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentRow } from './AttachmentRow';
import { selectAttachmentsOfDebt } from '../../../shared/offline/account/debtChildSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { ActionRow } from '../../../shared/ui/lists/ActionRow';
import { LabeledRow } from '../../../shared/ui/lists/LabeledRow';
import { Panel } from '../../../shared/ui/lists/Panel';
import { MenuSheet } from '../../../shared/ui/overlays/MenuSheet';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';
import { usePickAttachment } from '../hooks/usePickAttachment';
import { useRemoveAttachment } from '../hooks/useRemoveAttachment';
import type { AttachedFile } from '../model/attachedFile';

interface AttachmentsPanelProps {
  /** Absent for a debt that is not saved yet. */
  debtId: string | undefined;
  onAdd: (file: AttachedFile) => void;
  /** Files that an editor attaches when it is saved. */
  drafts?: { files: readonly AttachedFile[]; onRemove: (file: AttachedFile) => void };
}

export function AttachmentsPanel({ debtId, onAdd, drafts }: AttachmentsPanelProps): ReactNode {
  const { t } = useTranslation();
  const attachments = useAppSelector((state) => selectAttachmentsOfDebt(state, debtId));
  const removeAttachment = useRemoveAttachment();
  const pickFile = usePickAttachment(onAdd);
  const [menu, openMenu] = useOverlay();
  const isFull = attachments.length + (drafts?.files.length ?? 0) >= MAX_ATTACHMENTS_PER_DEBT;

  return (
    <>
      <Panel>
        {attachments.map((file) => (
          <AttachmentRow key={file.id} file={file} onRemove={() => removeAttachment(file)} />
        ))}
        {drafts?.files.map((file) => (
          <AttachmentRow key={file.id} file={file} onRemove={() => drafts.onRemove(file)} />
        ))}
        {!isFull && <ActionRow label={t('attachments.add')} onPress={openMenu} />}
        {isFull && (
          <LabeledRow
            icon="attach"
            label={t('attachments.full', { limit: MAX_ATTACHMENTS_PER_DEBT })}
          />
        )}
      </Panel>
      <MenuSheet
        {...menu}
        title={t('attachments.add')}
        items={[
          {
            icon: 'camera-outline',
            label: t('attachments.takePhoto'),
            onPress: () => pickFile('takePhoto'),
          },
          {
            icon: 'image-outline',
            label: t('attachments.pickPhoto'),
            onPress: () => pickFile('pickPhoto'),
          },
          {
            icon: 'document-text-outline',
            label: t('attachments.pickPdf'),
            onPress: () => pickFile('pickPdf'),
          },
        ]}
      />
    </>
  );
}
