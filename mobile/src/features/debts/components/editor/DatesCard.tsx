import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateFields } from './DateFields';
import { InstallmentFields } from './InstallmentFields';
import { LoanDateField } from './LoanDateField';
import { PayBackField } from './PayBackField';
import { RecurrenceField } from './RecurrenceField';
import { RepaidField } from './RepaidField';
import { SchedulePreview } from './SchedulePreview';
import { SeriesLinkField } from './SeriesLinkField';
import { selectSeries } from '../../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { Card } from '../../../../shared/ui/Card';
import { SectionTitle } from '../../../../shared/ui/SectionTitle';
import type { DebtForm } from '../../hooks/useDebtForm';
import { useReplacementFirstDate } from '../../hooks/useReplacementFirstDate';

interface DatesCardProps {
  form: DebtForm;
  originalDebt: Debt | undefined;
  isNewDebt: boolean;
  canChangeStartDate: boolean;
}

export function DatesCard({
  form,
  originalDebt,
  isNewDebt,
  canChangeStartDate,
}: DatesCardProps): ReactNode {
  const { t } = useTranslation();
  const series = useAppSelector((state) =>
    selectSeries(state, originalDebt?.parentSeriesId ?? null),
  );
  const hasPlan = useWatch({ control: form.control, name: 'plan.isEnabled' });
  const isRecurring = series && originalDebt?.recurrence !== 'none';
  useReplacementFirstDate(form, originalDebt);

  return (
    <>
      <SectionTitle icon="calendar-outline" title={t('debts.editor.dates')} />
      <Card>
        {!isRecurring && <PayBackField form={form} />}
        {hasPlan && <InstallmentFields form={form} />}
        {/* `key` remounts the controller of the due date, whose field depends on `hasPlan`. */}
        <DateFields
          key={String(hasPlan)}
          form={form}
          hasPlan={hasPlan}
          canChangeStartDate={canChangeStartDate}
        />
        {hasPlan && <SchedulePreview form={form} originalDebt={originalDebt} />}
        <LoanDateField form={form} />
        {isNewDebt && <RepaidField form={form} />}
        {series && <SeriesLinkField series={series} />}
        {!series && !hasPlan && <RecurrenceField form={form} isNewDebt={!originalDebt} />}
      </Card>
    </>
  );
}
