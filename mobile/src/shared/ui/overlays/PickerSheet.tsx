import type { ReactElement, ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import type { OverlayState } from './Overlay';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { ListRow } from '../lists/ListRow';
import { RowText } from '../lists/RowText';
import { SearchableList } from '../lists/SearchableList';

interface PickerOption<Id extends string = string> {
  id: Id;
  title: string;
  subtitle?: string | null;
  /** Searched, but not shown. */
  keywords?: string;
}

interface PickerSheetProps<Id extends string> extends OverlayState {
  title: string;
  searchLabel: string;
  options: readonly PickerOption<Id>[];
  selectedId: Id | undefined;
  onSelect: (id: Id) => void;
  hasAvatars?: boolean;
  header?: ReactElement | ((query: string) => ReactElement);
}

function getOptionText(option: PickerOption): string {
  return [option.title, option.subtitle, option.keywords].join(' ');
}

/** A searchable sheet for choosing one of many options. */
export function PickerSheet<Id extends string>({
  searchLabel,
  options,
  selectedId,
  onSelect,
  hasAvatars = false,
  header,
  ...sheetProps
}: PickerSheetProps<Id>): ReactNode {
  function selectOption(id: Id): void {
    sheetProps.onClose();
    onSelect(id);
  }

  return (
    <BottomSheet {...sheetProps} hasFixedHeight>
      <SearchableList
        searchLabel={searchLabel}
        items={options}
        getSearchText={getOptionText}
        header={header}
        renderRow={({ id, title, subtitle }) => (
          <ListRow role="radio" aria-checked={id === selectedId} onPress={() => selectOption(id)}>
            {hasAvatars && <Avatar name={title} size={40} />}
            <RowText title={title} subtitle={subtitle} />
            {id === selectedId && <Icon name="checkmark" color="accentText" />}
          </ListRow>
        )}
      />
    </BottomSheet>
  );
}
