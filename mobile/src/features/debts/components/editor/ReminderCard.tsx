import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderFields } from './ReminderFields';
import { ReminderPreview } from './ReminderPreview';
import { Card } from '../../../../shared/ui/Card';
import { SectionTitle } from '../../../../shared/ui/SectionTitle';
import type { DebtForm } from '../../hooks/useDebtForm';

export function ReminderCard({ form, debt }: { form: DebtForm; debt?: Debt }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle icon="notifications-outline" title={t('reminders.title')} />
      <Card>
        <ReminderFields form={form}>
          <ReminderPreview form={form} debt={debt} />
        </ReminderFields>
      </Card>
    </>
  );
}
