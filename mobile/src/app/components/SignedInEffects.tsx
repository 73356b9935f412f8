import { type ReactNode, useEffect } from 'react';

import { useNotificationPrompt } from '../../features/notifications/hooks/useNotificationPrompt';
import { useNotificationRedaction } from '../../features/notifications/hooks/useNotificationRedaction';
import { usePushMessages } from '../../features/notifications/hooks/usePushMessages';
import { useWidgetUpdates } from '../../features/widget/hooks/useWidgetUpdates';
import { useServices } from '../../shared/services/useServices';
import { useIncomingLinks } from '../navigation/useIncomingLinks';

/**
 * Starts link handling, notifications, widget updates and the background task for the signed-in
 * account.
 */
export function SignedInEffects(): ReactNode {
  const { backgroundTask } = useServices();

  useIncomingLinks();
  usePushMessages();
  useNotificationRedaction();
  useNotificationPrompt();
  useWidgetUpdates();
  useEffect(() => void backgroundTask.register(), [backgroundTask]);

  return null;
}
