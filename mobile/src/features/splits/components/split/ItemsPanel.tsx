import { type BillSplit, MAX_RECEIPT_ITEM_COUNT, type SplitItem } from '@dueleaf/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemForm } from './ItemForm';
import { ItemRow } from './ItemRow';
import { FormDialog } from '../../../../shared/forms/FormDialog';
import { useServices } from '../../../../shared/services/useServices';
import { ActionRow } from '../../../../shared/ui/lists/ActionRow';
import { Panel } from '../../../../shared/ui/lists/Panel';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import type { SplitFlow } from '../../hooks/useSplitFlow';
import { removeItem, upsertItem } from '../../model/splitEdits';

export function ItemsPanel({ flow }: { flow: SplitFlow }): ReactNode {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const [dialog, openDialog] = useOverlay();
  const [editedItem, setEditedItem] = useState<SplitItem>();
  const { split } = flow.state;

  function editItem(item: SplitItem): void {
    setEditedItem(item);
    openDialog();
  }

  function finishEditing(changedSplit: BillSplit): void {
    flow.setSplit(changedSplit);
    dialog.onClose();
  }

  return (
    <>
      <Panel>
        {split.items.map((item) => (
          <ItemRow key={item.id} item={item} flow={flow} onEdit={() => editItem(item)} />
        ))}
        {split.items.length < MAX_RECEIPT_ITEM_COUNT && (
          <ActionRow
            label={t('splits.addItem')}
            onPress={() =>
              editItem({ id: generateUuid(), label: '', amountMinor: 0, participantIds: [] })
            }
          />
        )}
      </Panel>
      {editedItem && (
        <FormDialog {...dialog} title={t('splits.item')}>
          <ItemForm
            key={editedItem.id}
            item={editedItem}
            currency={split.currency}
            onSave={(item) => finishEditing(upsertItem(split, item))}
            onRemove={() => finishEditing(removeItem(split, editedItem.id))}
            onCancel={dialog.onClose}
          />
        </FormDialog>
      )}
    </>
  );
}
