import type { Answer, Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerForm } from './AnswerForm';
import { FormDialog } from '../../../../shared/forms/FormDialog';
import type { OverlayState } from '../../../../shared/ui/overlays/Overlay';

interface AnswerDialogProps extends OverlayState {
  debt: Debt;
  answerType: Answer['type'];
}

export function AnswerDialog({ debt, answerType, ...dialog }: AnswerDialogProps): ReactNode {
  const { t } = useTranslation();

  return (
    <FormDialog {...dialog} title={t(`debts.answers.${answerType}.title`)}>
      <AnswerForm debt={debt} answerType={answerType} onClose={dialog.onClose} />
    </FormDialog>
  );
}
