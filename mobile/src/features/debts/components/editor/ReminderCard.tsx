import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';

import { ReminderFields } from './ReminderFields';
import { ReminderPreview } from './ReminderPreview';
import { Card } from '../../../../shared/ui/Card';
import type { DebtForm } from '../../hooks/useDebtForm';

export function ReminderCard({ form, debt }: { form: DebtForm; debt?: Debt }): ReactNode {
  return (
    <Card>
      <ReminderFields form={form} />
      <ReminderPreview form={form} debt={debt} />
    </Card>
  );
}
