import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/controls/Button';
import { ButtonRow } from '../ui/controls/ButtonRow';

interface DialogButtonsProps {
  onCancel: () => void;
  onSave: () => void;
}

export function DialogButtons({ onCancel, onSave }: DialogButtonsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ButtonRow>
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
      <Button label={t('common.save')} onPress={onSave} />
    </ButtonRow>
  );
}
