import { type Debt, debtFieldsSchema } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NotesField } from './NotesField';
import { EditorScreen } from '../../../../shared/forms/EditorScreen';
import { getChangedFields } from '../../../../shared/forms/getChangedFields';
import { useQueuedSave } from '../../../../shared/forms/useQueuedSave';
import { useRefusedWrite } from '../../../../shared/offline/queue/useRefusedWrite';
import { Card } from '../../../../shared/ui/Card';
import { Notice } from '../../../../shared/ui/feedback/Notice';

const formSchema = debtFieldsSchema.pick({ notes: true });

interface ClosedDebtEditorProps {
  debt: Debt;
  refusedKey: string | undefined;
}

/** The editor of a paid or cancelled debt, of which only the notes can change. */
export function ClosedDebtEditor({ debt, refusedKey }: ClosedDebtEditorProps): ReactNode {
  const { t } = useTranslation();
  const refusedWrite = useRefusedWrite(refusedKey);
  const { notes } = { ...debt, ...(refusedWrite?.type === 'updateDebt' && refusedWrite.fields) };
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { notes: notes ?? '' },
  });
  const saveWrite = useQueuedSave(form.formState.isDirty, refusedKey);

  return (
    <EditorScreen
      title={t('debts.editNotes')}
      form={form}
      refusedWrite={refusedWrite}
      onSave={(fields) =>
        saveWrite({
          type: 'updateDebt',
          recordId: debt.id,
          fields: getChangedFields(fields, debt),
          expected: { notes: debt.notes },
        })
      }
    >
      <Notice tone="info" message={t('debts.editor.closed')} />
      <Card>
        <NotesField control={form.control} name="notes" />
      </Card>
    </EditorScreen>
  );
}
