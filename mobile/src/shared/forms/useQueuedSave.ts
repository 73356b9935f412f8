import { useNavigation } from '@react-navigation/native';

import { useDiscardGuard } from './useDiscardGuard';
import { useSubmitWrite } from '../offline/queue/useSubmitWrite';
import type { Write } from '../offline/queue/writes';

/**
 * Returns an editor's save function, which queues `write` and then leaves the screen, by default
 * by going back. Until then, leaving a changed form needs a confirmation.
 */
export function useQueuedSave(
  isDirty: boolean,
  refusedKey?: string,
): (write: Write, leaveScreen?: () => void) => void {
  const navigation = useNavigation();
  const submitWrite = useSubmitWrite();
  const saveAndLeave = useDiscardGuard(isDirty);

  return (write, leaveScreen = () => navigation.goBack()) =>
    saveAndLeave(() => submitWrite(write, refusedKey), leaveScreen);
}
