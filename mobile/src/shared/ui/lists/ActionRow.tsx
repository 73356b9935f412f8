import type { ReactNode } from 'react';

import { ListRow } from './ListRow';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useIsLargeText } from '../layout/useIsLargeText';
import { Column } from '../Stack';

export interface ActionRowProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** A row of a panel that starts an action, by default adding an item. */
export function ActionRow({
  label,
  icon = 'add-circle-outline',
  onPress,
}: ActionRowProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <ListRow onPress={onPress}>
      {!isLargeText && <Icon name={icon} color="accentText" />}
      <Column isFlexible>
        <AppText variant={isLargeText ? 'strongSmall' : 'strongBody'} color="accentText">
          {label}
        </AppText>
      </Column>
    </ListRow>
  );
}
