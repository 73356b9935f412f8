import type { DebtFields } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../../shared/forms/EditorScreen';
import { useDiscardGuard } from '../../../shared/forms/useDiscardGuard';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { Card } from '../../../shared/ui/Card';
import { AmountFields } from '../../debts/components/editor/AmountFields';
import { DateFields } from '../../debts/components/editor/DateFields';
import { NotesField } from '../../debts/components/editor/NotesField';
import { ReminderCard } from '../../debts/components/editor/ReminderCard';
import { TitleField } from '../../debts/components/editor/TitleField';
import { useDebtForm } from '../../debts/hooks/useDebtForm';
import { useParticipantName } from '../hooks/useParticipantName';

/**
 * Edits one draft and returns it to Receipt in the `editedDraft` route parameter. Queues no write.
 */
export function DraftEditorScreen({ navigation, route }: ScreenProps<'DraftEditor'>): ReactNode {
  const { t } = useTranslation();
  const getName = useParticipantName();
  const name = getName(route.params.debtorId);
  const form = useDebtForm(route.params);
  const saveAndLeave = useDiscardGuard(form.formState.isDirty);

  function returnDraft(editedDraft: DebtFields): void {
    saveAndLeave(
      () => true,
      () => navigation.popTo('Receipt', { editedDraft }, { merge: true }),
    );
  }

  return (
    <EditorScreen title={name} saveLabel={t('common.done')} form={form} onSave={returnDraft}>
      <Card>
        <AmountFields form={form} isCurrencyFixed />
        <TitleField form={form} />
        <DateFields form={form} canChangeStartDate />
      </Card>
      <ReminderCard form={form} />
      <Card>
        <NotesField control={form.control} name="notes" />
      </Card>
    </EditorScreen>
  );
}
