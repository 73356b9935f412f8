import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../../shared/ui/controls/TextButton';

const INITIAL_ROW_COUNT = 8;
const PAGE_ROW_COUNT = 25;

interface ExpandableRowsProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
}

/** Renders `items` a page at a time, because a dialog's scroll view cannot hold a virtualized list. */
export function ExpandableRows<Item>({ items, renderRow }: ExpandableRowsProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <TextButton
          label={t('payments.allocation.showMore', { total: items.length - rowCount })}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
