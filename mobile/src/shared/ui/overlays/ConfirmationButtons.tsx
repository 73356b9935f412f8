import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Confirmation } from './useConfirmation';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { Column } from '../Stack';

interface ConfirmationButtonsProps {
  confirmation: Confirmation;
  onAnswer: (answer: Pick<Confirmation, 'onConfirm'>) => void;
  onCancel: () => void;
}

/** A pair of buttons, or a column of three if `confirmation` has an `alternative`. */
export function ConfirmationButtons({
  confirmation,
  onAnswer,
  onCancel,
}: ConfirmationButtonsProps): ReactNode {
  const { t } = useTranslation();
  const {
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
    alternative,
  } = confirmation;
  const confirmButton = (
    <Button
      variant={isDestructive ? 'destructive' : 'filled'}
      label={confirmLabel}
      onPress={() => onAnswer(confirmation)}
    />
  );

  if (!alternative) {
    return (
      <ButtonRow>
        <Button variant="outline" label={cancelLabel} onPress={onCancel} />
        {confirmButton}
      </ButtonRow>
    );
  }

  return (
    <Column gap="sm">
      {confirmButton}
      <Button
        variant={isDestructive ? 'destructive' : 'outline'}
        label={alternative.label}
        onPress={() => onAnswer(alternative)}
      />
      <Button variant="neutral" label={cancelLabel} onPress={onCancel} />
    </Column>
  );
}
