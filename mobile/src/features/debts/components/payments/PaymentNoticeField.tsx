import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Checkbox } from '../../../../shared/ui/controls/Checkbox';
import type { PaymentFormState } from '../../hooks/usePaymentForm';

interface PaymentNoticeFieldProps {
  form: PaymentFormState;
  label: string;
}

export function PaymentNoticeField({
  form: { control },
  label,
}: PaymentNoticeFieldProps): ReactNode {
  const { field } = useController({ control, name: 'notifyDebtor' });

  return <Checkbox label={label} isChecked={field.value} onChange={field.onChange} />;
}
