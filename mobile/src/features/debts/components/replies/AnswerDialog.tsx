import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerForm, type AnswerFormProps } from './AnswerForm';
import { FormDialog } from '../../../../shared/forms/FormDialog';
import type { OverlayState } from '../../../../shared/ui/overlays/Overlay';

export function AnswerDialog({
  debt,
  answerType,
  refusedWrite,
  ...dialog
}: OverlayState & AnswerFormProps): ReactNode {
  const { t } = useTranslation();

  return (
    <FormDialog {...dialog} title={t(`debts.answers.${answerType}.title`)}>
      <AnswerForm
        debt={debt}
        answerType={answerType}
        refusedWrite={refusedWrite}
        onClose={dialog.onClose}
      />
    </FormDialog>
  );
}
