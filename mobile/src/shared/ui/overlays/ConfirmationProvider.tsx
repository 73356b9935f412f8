import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

type RequestConfirmation = (confirmation: Confirmation) => void;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) {
    throw new Error('useConfirmation requires a ConfirmationProvider ancestor');
  }
  return requestConfirmation;
}

export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  // The content outlives isVisible, so that the dialog keeps its text while it fades out.
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const [isVisible, setIsVisible] = useState(false);

  const requestConfirmation = useCallback<RequestConfirmation>((requestedConfirmation) => {
    setConfirmation(requestedConfirmation);
    setIsVisible(true);
  }, []);

  function closeDialog(): void {
    setIsVisible(false);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {confirmation && (
        <Dialog title={confirmation.title} isVisible={isVisible} onClose={closeDialog}>
          <AppText color="secondaryText">{confirmation.message}</AppText>
          <ButtonRow>
            <Button
              variant="outline"
              label={confirmation.cancelLabel ?? t('common.cancel')}
              onPress={closeDialog}
            />
            <Button
              variant={confirmation.isDestructive ? 'destructive' : 'filled'}
              label={confirmation.confirmLabel}
              onPress={() => {
                closeDialog();
                confirmation.onConfirm();
              }}
            />
          </ButtonRow>
        </Dialog>
      )}
    </ConfirmationContext>
  );
}
