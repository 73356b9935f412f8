import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from '../ui/AppText';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';
import { Column } from '../ui/Stack';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
}

/** A control with its label above and its hint or error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  useAnnouncement(error);

  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      {error && (
        <AppText variant="subtitle" color="error" role="alert">
          {error}
        </AppText>
      )}
      {hint && !error && (
        <AppText variant="subtitle" color="secondaryText">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
