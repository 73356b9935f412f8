import type { ReactNode } from 'react';

import { LabeledRow } from './LabeledRow';
import { Toggle, type ToggleProps } from '../controls/Toggle';
import type { IconName } from '../Icon';

export function ToggleRow({ icon, ...toggleProps }: ToggleProps & { icon: IconName }): ReactNode {
  return (
    <LabeledRow icon={icon} label={toggleProps.label}>
      <Toggle {...toggleProps} />
    </LabeledRow>
  );
}
