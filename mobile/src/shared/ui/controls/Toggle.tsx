import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

export interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  return (
    <Switch
      accessible
      aria-label={label}
      aria-checked={isOn}
      value={isOn}
      onValueChange={onChange}
      hitSlop={10}
    />
  );
}
