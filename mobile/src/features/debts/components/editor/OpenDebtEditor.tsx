import { getPaidMinor } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountFields } from './AmountFields';
import { DatesCard } from './DatesCard';
import { DebtorField } from './DebtorField';
import { FixedDebtorField } from './FixedDebtorField';
import { NotesField } from './NotesField';
import { ReminderCard } from './ReminderCard';
import { SaveControls } from './SaveControls';
import { TitleField } from './TitleField';
import { EditorScreen } from '../../../../shared/forms/EditorScreen';
import type { ScreenProps } from '../../../../shared/navigation/routeParams';
import { Card } from '../../../../shared/ui/Card';
import { SectionTitle } from '../../../../shared/ui/SectionTitle';
import { AttachmentsPanel } from '../../../attachments/components/AttachmentsPanel';
import { useDebtEditor } from '../../hooks/useDebtEditor';

/** The editor of a new or open debt. */
export function OpenDebtEditor(props: ScreenProps<'DebtEditor'>): ReactNode {
  const { t } = useTranslation();
  const { form, originalDebt, refusedWrite, draftFiles, setDraftFiles, saveDebt } =
    useDebtEditor(props);
  const isNewDebt = !originalDebt && !refusedWrite;
  const isClaimed = originalDebt?.status === 'claimed';
  const hasPayments = originalDebt && getPaidMinor(originalDebt) > 0;

  return (
    <EditorScreen
      title={t(originalDebt ? 'debts.edit' : 'debts.editor.newDebt')}
      form={form}
      refusedWrite={refusedWrite}
      onSave={saveDebt}
      renderSaveControls={(submitForm) => (
        <SaveControls form={form} originalDebt={originalDebt} onSave={submitForm} />
      )}
    >
      <Card>
        <AmountFields
          form={form}
          autoFocus={isNewDebt}
          isCurrencyFixed={isClaimed || hasPayments}
        />
        {hasPayments ? (
          <FixedDebtorField name={originalDebt.debtorName} />
        ) : (
          <DebtorField
            form={form}
            screenName="DebtEditor"
            routeDebtorId={props.route.params.debtorId}
            isNewDebt={isNewDebt}
          />
        )}

        <TitleField form={form} />
      </Card>
      <DatesCard
        form={form}
        originalDebt={originalDebt}
        isNewDebt={isNewDebt}
        canChangeStartDate={!isClaimed && !hasPayments}
      />
      <ReminderCard form={form} debt={originalDebt} />
      <SectionTitle icon="document-text-outline" title={t('debts.editor.notesAndFiles')} />
      <Card>
        <NotesField control={form.control} name="notes" />
      </Card>
      <AttachmentsPanel
        debtId={originalDebt?.id}
        onAdd={(file) => setDraftFiles((files) => [...files, file])}
        drafts={{
          files: draftFiles,
          onRemove: (file) => setDraftFiles(draftFiles.filter(({ id }) => id !== file.id)),
        }}
      />
    </EditorScreen>
  );
}
