import type { ReactNode } from 'react';

import { LabeledRow, type LabeledRowProps } from './LabeledRow';
import { Icon } from '../Icon';

/** A `LabeledRow` that opens a screen, a sheet or a dialog. */
export function LinkRow(props: LabeledRowProps): ReactNode {
  return (
    <LabeledRow {...props}>
      <Icon name="chevron-forward" size={16} />
    </LabeledRow>
  );
}
