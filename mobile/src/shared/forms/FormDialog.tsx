import { createContext, useState, type ReactNode } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';
import { DialogFrame, type DialogProps } from '../ui/overlays/DialogFrame';

/** Lets the form inside a `FormDialog` report whether it has unsaved input. */
export const DirtyStateContext = createContext<((isDirty: boolean) => void) | null>(null);

/** A dialog for a `DialogForm`. The back button and the backdrop ask before discarding its input. */
export function FormDialog({ onClose, children, ...frameProps }: DialogProps): ReactNode {
  const [isDirty, setIsDirty] = useState(false);
  const confirmDiscard = useDiscardConfirmation();

  return (
    <DialogFrame {...frameProps} onClose={isDirty ? () => confirmDiscard(onClose) : onClose}>
      <DirtyStateContext value={setIsDirty}>{children}</DirtyStateContext>
    </DialogFrame>
  );
}
