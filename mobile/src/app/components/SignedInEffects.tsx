import { type ReactNode, useEffect } from 'react';

import { useNotificationPrompt } from '../../features/notifications/hooks/useNotificationPrompt';
import { usePushMessages } from '../../features/notifications/hooks/usePushMessages';
import { useWidgetUpdates } from '../../features/widget/hooks/useWidgetUpdates';
import { useServices } from '../../shared/services/useServices';
import { useIncomingLinks } from '../navigation/useIncomingLinks';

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
