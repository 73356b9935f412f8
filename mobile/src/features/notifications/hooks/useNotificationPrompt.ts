import { useTranslation } from 'react-i18next';

import { writeEnqueued } from '../../../shared/offline/queue/writeQueueSlice';
import { usePermission } from '../../../shared/services/usePermission';
import { useServices } from '../../../shared/services/useServices';
import { useActionListener } from '../../../shared/store/useActionListener';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';

const PROMPT_SHOWN_KEY = 'notificationPromptShown';

/** After the first debt saved on this phone, explains notifications and then asks for them. */
export function useNotificationPrompt(): void {
  const { t } = useTranslation();
  const { pushService, stateStorage } = useServices();
  const [status, requestPermission] = usePermission(pushService.permission);
  const requestConfirmation = useConfirmation();
  // Android reports `denied` before the first request too.
  const canRequest = status === 'undetermined' || status === 'denied';

  async function showPromptOnce(): Promise<void> {
    if (await stateStorage.getItem(PROMPT_SHOWN_KEY)) {
      return;
    }
    await stateStorage.setItem(PROMPT_SHOWN_KEY, 'true');
    requestConfirmation({
      title: t('notifications.prompt.title'),
      message: t('notifications.prompt.message'),
      confirmLabel: t('notifications.prompt.accept'),
      cancelLabel: t('notifications.prompt.decline'),
      onConfirm: () => void requestPermission(),
    });
  }

  useActionListener(writeEnqueued, ({ write }) => {
    const createsDebt = write.type === 'createDebt' || 'debts' in write;
    if (createsDebt && canRequest) {
      void showPromptOnce();
    }
  });
}
