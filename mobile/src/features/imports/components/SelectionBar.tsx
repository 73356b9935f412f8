import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../shared/ui/AppText';
import { TextButton } from '../../../shared/ui/controls/TextButton';
import { Column, Row } from '../../../shared/ui/Stack';
import type { SelectionOverrides } from '../hooks/useSelectionOverrides';

interface SelectionBarProps {
  /** The items that "Select all" selects. */
  items: readonly { id: string }[];
  selectedItems: readonly { id: string }[];
  setSelected: SelectionOverrides['setSelected'];
}

export function SelectionBar({ items, selectedItems, setSelected }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const selectedIds = new Set(selectedItems.map(({ id }) => id));
  const unselectedIds = items.map(({ id }) => id).filter((id) => !selectedIds.has(id));

  if (items.length === 0) {
    return null;
  }

  return (
    <Row gap="lg" isWrapping>
      <Column isFlexible>
        <AppText variant="label">
          {t('imports.selection.count', { count: selectedIds.size })}
        </AppText>
      </Column>
      {unselectedIds.length > 0 && (
        <TextButton
          label={t('imports.selection.all')}
          onPress={() => setSelected(unselectedIds, true)}
        />
      )}
      {selectedIds.size > 0 && (
        <TextButton
          label={t('imports.selection.none')}
          onPress={() => setSelected([...selectedIds], false)}
        />
      )}
    </Row>
  );
}
