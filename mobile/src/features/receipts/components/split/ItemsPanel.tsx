import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemForm } from './ItemForm';
import { ItemRow } from './ItemRow';
import type { SplitProps } from './SplitProps';
import { FormDialog } from '../../../../shared/forms/FormDialog';
import { useServices } from '../../../../shared/services/useServices';
import { ActionRow } from '../../../../shared/ui/lists/ActionRow';
import { Panel } from '../../../../shared/ui/lists/Panel';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import {
  type ReceiptSplit,
  removeItem,
  upsertItem,
  type SplitItem,
} from '../../model/receiptSplit';

export function ItemsPanel({ split, onChange }: SplitProps): ReactNode {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const [dialog, openDialog] = useOverlay();
  const [editedItem, setEditedItem] = useState<SplitItem>();

  function editItem(item: SplitItem): void {
    setEditedItem(item);
    openDialog();
  }

  function finishEditing(changedSplit: ReceiptSplit): void {
    onChange(changedSplit);
    dialog.onClose();
  }

  return (
    <>
      <Panel>
        {split.items.map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            split={split}
            onChange={onChange}
            onEdit={() => editItem(item)}
          />
        ))}
        <ActionRow
          label={t('receipts.addItem')}
          onPress={() =>
            editItem({ id: generateUuid(), label: '', amountMinor: 0, participantIds: [] })
          }
        />
      </Panel>
      {editedItem && (
        <FormDialog {...dialog} title={t('receipts.item')}>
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
