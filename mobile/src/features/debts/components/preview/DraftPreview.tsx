import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { PreviewContent } from './PreviewContent';
import type { DebtForm } from '../../hooks/useDebtForm';
import { useSavedDebt } from '../../hooks/useSavedDebt';

interface DraftPreviewProps {
  form: DebtForm;
  originalDebt: Debt | undefined;
}

/** Previews the next message after `form` is saved. */
export function DraftPreview({ form, originalDebt }: DraftPreviewProps): ReactNode {
  useWatch({ control: form.control, name: ['reminderTone', 'reminderMessage'] });
  const savedDebt = useSavedDebt(form, originalDebt);

  return <PreviewContent form={form} debt={savedDebt} />;
}
