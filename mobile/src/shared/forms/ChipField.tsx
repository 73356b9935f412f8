import type { ReactNode } from 'react';

import { Field, type FieldProps } from './Field';
import { ChipGroup, type ChipGroupProps } from '../ui/controls/ChipGroup';

/** A labelled choice of one among a few options. */
export function ChipField<Value extends string | number>({
  hint,
  error,
  ...groupProps
}: ChipGroupProps<Value> & Pick<FieldProps, 'hint' | 'error'>): ReactNode {
  return (
    <Field label={groupProps.label} hint={hint} error={error}>
      <ChipGroup {...groupProps} isStretched />
    </Field>
  );
}
