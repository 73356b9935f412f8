import { createContext, use } from 'react';

export interface Confirmation {
  title: string;
  message: string;
  warning?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows a checkbox that starts ticked. Without one, `isChecked` is false. */
  checkboxLabel?: string;
  onConfirm: (answer: { isChecked: boolean }) => void;
  /** A second answer, for a question that has two besides going back. */
  alternative?: { label: string; onConfirm: () => void };
}

export type RequestConfirmation = (confirmation: Confirmation) => void;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) {
    throw new Error('useConfirmation requires a DialogHost ancestor');
  }
  return requestConfirmation;
}
