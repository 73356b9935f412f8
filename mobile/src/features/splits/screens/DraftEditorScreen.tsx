import type { DebtFields } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../../shared/forms/EditorScreen';
import { useDiscardGuard } from '../../../shared/forms/useDiscardGuard';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { selectDebtor } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Card } from '../../../shared/ui/Card';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { AmountFields } from '../../debts/components/editor/AmountFields';
import { DateFields } from '../../debts/components/editor/DateFields';
import { NotesField } from '../../debts/components/editor/NotesField';
import { ReminderCard } from '../../debts/components/editor/ReminderCard';
import { TitleField } from '../../debts/components/editor/TitleField';
import { useDebtForm } from '../../debts/hooks/useDebtForm';

/**
 * Edits one draft and returns it to Split in the `editedDraft` route parameter. Queues no write.
 */
export function DraftEditorScreen({ navigation, route }: ScreenProps<'DraftEditor'>): ReactNode {
  const { t } = useTranslation();
  const { fields, newDebtor } = route.params;
  const debtor = useAppSelector((state) => selectDebtor(state, fields.debtorId)) ?? newDebtor;
  const name = debtor?.name ?? t('splits.deletedDebtor');
  const form = useDebtForm(fields, undefined, newDebtor);
  const saveAndLeave = useDiscardGuard(form.formState.isDirty);

  function returnDraft(editedDraft: DebtFields): void {
    saveAndLeave(
      () => true,
      () => navigation.popTo('Split', { editedDraft }, { merge: true }),
    );
  }

  return (
    <EditorScreen title={name} saveLabel={t('common.done')} form={form} onSave={returnDraft}>
      <Card>
        <AmountFields form={form} isCurrencyFixed />
        <TitleField form={form} />
        <DateFields form={form} canChangeStartDate />
      </Card>
      {newDebtor ? (
        <Notice tone="info" message={t('splits.newDebtorHint', { name })} />
      ) : (
        <ReminderCard form={form} />
      )}
      <Card>
        <NotesField control={form.control} name="notes" />
      </Card>
    </EditorScreen>
  );
}
