import type { ReactNode } from 'react';

import { Icon } from '../Icon';

export function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      color={isChecked ? 'accent' : 'secondaryText'}
      size={24}
    />
  );
}
