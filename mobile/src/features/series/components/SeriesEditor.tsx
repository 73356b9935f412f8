import { type DebtFields, type Series, seriesSchema } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../../shared/forms/EditorScreen';
import { getChangedFields } from '../../../shared/forms/getChangedFields';
import { useQueuedSave } from '../../../shared/forms/useQueuedSave';
import { useRefusedWrite } from '../../../shared/offline/queue/useRefusedWrite';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { Card } from '../../../shared/ui/Card';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { AmountFields } from '../../debts/components/editor/AmountFields';
import { MissingAddressNotice } from '../../debts/components/editor/MissingAddressNotice';
import { ReminderFields } from '../../debts/components/editor/ReminderFields';
import { TitleField } from '../../debts/components/editor/TitleField';
import { useDebtForm } from '../../debts/hooks/useDebtForm';
import { getDefaultDebtFields } from '../../debts/model/debtFormValues';

interface SeriesEditorProps {
  series: Series;
  refusedKey: string | undefined;
}

/** Edits a series' template as the form of a debt that starts today. */
export function SeriesEditor({ series, refusedKey }: SeriesEditorProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalTime();
  const refusedWrite = useRefusedWrite(refusedKey);
  const refusedFields = refusedWrite?.type === 'updateSeries' ? refusedWrite.fields : {};
  const form = useDebtForm({
    ...getDefaultDebtFields(today, series.template.currency),
    ...series.template,
    ...refusedFields,
    debtorId: series.debtorId,
  });
  const channels = useWatch({ control: form.control, name: 'channels' });
  const saveWrite = useQueuedSave(form.formState.isDirty, refusedKey);

  function saveSeries(debtFields: DebtFields): void {
    const template = seriesSchema.shape.template.parse(debtFields);
    const fields = {
      ...getChangedFields(template, series.template),
      ...(refusedFields.active && { active: true }),
    };
    saveWrite({ type: 'updateSeries', recordId: series.id, fields });
  }

  return (
    <EditorScreen
      title={t('series.edit')}
      form={form}
      refusedWrite={refusedWrite}
      onSave={saveSeries}
    >
      <Notice tone="info" message={t('series.editHint')} />
      <Card>
        <AmountFields form={form} />
        <TitleField form={form} />
      </Card>
      <Card>
        <ReminderFields form={form} />
        <MissingAddressNotice debtorId={series.debtorId} channels={channels} />
      </Card>
    </EditorScreen>
  );
}
