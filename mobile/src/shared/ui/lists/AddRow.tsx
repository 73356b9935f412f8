import type { ReactNode } from 'react';

import { ListRow } from './ListRow';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Stack';

interface AddRowProps {
  label: string;
  onPress: () => void;
}

/** The last row of a panel, which adds an item to it. */
export function AddRow({ label, onPress }: AddRowProps): ReactNode {
  return (
    <ListRow onPress={onPress}>
      <Icon name="add-circle-outline" size={22} color="accentText" />
      <Column isFlexible>
        <AppText variant="strongBody" color="accentText">
          {label}
        </AppText>
      </Column>
    </ListRow>
  );
}
