import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPrompt } from '../../features/notifications/hooks/useNotificationPrompt';
import { usePushMessages } from '../../features/notifications/hooks/usePushMessages';
import { useWidgetUpdates } from '../../features/widget/hooks/useWidgetUpdates';
import { useServices } from '../../shared/services/useServices';
import { useIncomingLinks } from '../navigation/useIncomingLinks';
import { removeAccountFromSystem } from '../removeAccountFromSystem';

/** Connects the account to the parts of the phone outside the app. */
export function SignedInEffects(): ReactNode {
  const { backgroundTask } = useServices();

  useIncomingLinks();
  usePushMessages();
  useNotificationPrompt();
  useWidgetUpdates();
  useEffect(() => void backgroundTask.register(), [backgroundTask]);

  return null;
}

/** Also runs at each signed-out start, which completes a sign-out that was interrupted. */
export function SignedOutEffects(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();

  useEffect(() => void removeAccountFromSystem(services, t), [services, t]);

  return null;
}
