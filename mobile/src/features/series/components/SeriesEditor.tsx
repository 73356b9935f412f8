import { type DebtFields, getSeriesTemplate, pickFields, type Series } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScheduleFields } from './ScheduleFields';
import { EditorScreen } from '../../../shared/forms/EditorScreen';
import { getChangedFields } from '../../../shared/forms/getChangedFields';
import { useQueuedSave } from '../../../shared/forms/useQueuedSave';
import { useRefusedWrite } from '../../../shared/offline/queue/useRefusedWrite';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { Card } from '../../../shared/ui/Card';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { SectionTitle } from '../../../shared/ui/SectionTitle';
import { AmountFields } from '../../debts/components/editor/AmountFields';
import { DebtorField } from '../../debts/components/editor/DebtorField';
import { ReminderFields } from '../../debts/components/editor/ReminderFields';
import { TitleField } from '../../debts/components/editor/TitleField';
import { WordingFields } from '../../debts/components/preview/WordingFields';
import { useDebtForm } from '../../debts/hooks/useDebtForm';
import { getDefaultDebtFields } from '../../debts/model/debtFormValues';
import { getExpectedEditValues } from '../../debts/model/shownValues';
import { type Schedule, useScheduleForm } from '../hooks/useScheduleForm';

interface SeriesEditorProps {
  /** The series as it was when the editor opened. */
  series: Series;
  refusedKey: string | undefined;
  routeDebtorId: string | undefined;
}

/** Edits what a series passes on to its cycles. The template uses the form of a new debt. */
export function SeriesEditor({ series, refusedKey, routeDebtorId }: SeriesEditorProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalTime();
  const refusedWrite = useRefusedWrite(refusedKey);
  const refusedFields = refusedWrite?.type === 'updateSeries' ? refusedWrite.fields : {};
  const storedFields = {
    ...series.template,
    ...pickFields(series, ['debtorId', 'cadence', 'dueOffsetDays']),
  };
  const initialFields = { ...storedFields, ...refusedFields };
  const form = useDebtForm({
    ...getDefaultDebtFields(today, storedFields.currency),
    ...initialFields,
  });
  const scheduleForm = useScheduleForm(initialFields);
  const isDirty = [form.formState.isDirty, scheduleForm.formState.isDirty].includes(true);
  const saveWrite = useQueuedSave(isDirty, refusedKey);

  function saveSeries(debtFields: DebtFields, schedule: Schedule): void {
    const fields = getChangedFields(
      { ...getSeriesTemplate(debtFields), debtorId: debtFields.debtorId, ...schedule },
      storedFields,
    );

    saveWrite({
      type: 'updateSeries',
      recordId: series.id,
      fields: { ...fields, ...(refusedFields.active && { active: true }) },
      expected: getExpectedEditValues(fields, storedFields),
    });
  }

  return (
    <EditorScreen
      title={t('series.edit')}
      form={form}
      refusedWrite={refusedWrite}
      onSave={(fields) =>
        void scheduleForm.handleSubmit((schedule) => saveSeries(fields, schedule))()
      }
    >
      <Notice tone="info" message={t('series.editHint')} />
      <Card>
        <AmountFields form={form} />
        <DebtorField form={form} screenName="SeriesEditor" routeDebtorId={routeDebtorId} />
        <TitleField form={form} />
      </Card>
      <SectionTitle icon="calendar-outline" title={t('debts.editor.dates')} />
      <Card>
        <ScheduleFields form={scheduleForm} series={series} />
      </Card>
      <SectionTitle icon="notifications-outline" title={t('reminders.title')} />
      <Card>
        <ReminderFields form={form}>
          <WordingFields form={form} />
        </ReminderFields>
      </Card>
    </EditorScreen>
  );
}
