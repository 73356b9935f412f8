import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import type { IconName } from '../Icon';
import { Row } from '../Stack';

export interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  isStretched?: boolean;
}

/** Chips of which exactly one is selected. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isStretched,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <Row isWrapping role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          accessibilityLabel={option.accessibilityLabel}
          icon={option.icon}
          isStretched={isStretched}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { rowGap: 0 },
});
