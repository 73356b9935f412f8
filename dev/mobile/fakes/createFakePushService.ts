import { createBufferedEmitter } from './createBufferedEmitter';
import {
  createPushService,
  type PushDependencies,
} from '../../../mobile/src/features/notifications/model/createPushService';
import type { Permission } from '../../../mobile/src/shared/services/Permission';
import type { PushMessage, PushService } from '../../../mobile/src/shared/services/PushService';

interface FakePushService extends PushService {
  /** The messages passed to `showMessage`, oldest first. */
  log: PushMessage[];
  tapNotification(message: PushMessage): void;
}

/** Receives the dev server's messages, which then appear in Activity and in `log`. */
export function createFakePushService(
  dependencies: PushDependencies,
  permission: Permission,
): FakePushService {
  const log: PushMessage[] = [];
  const openedDebtIds = createBufferedEmitter();
  const pushService = createPushService(dependencies, {
    permission,
    onOpen: openedDebtIds.subscribe,
    showMessage(message) {
      log.push(message);
      return Promise.resolve();
    },
    dismissUnredactedMessages() {
      log.splice(0, log.length, ...log.filter((message) => message.isRedacted));
      return Promise.resolve();
    },
    clearMessages() {
      log.length = 0;
      return Promise.resolve();
    },
  });

  return { ...pushService, log, tapNotification: ({ debtId }) => openedDebtIds.emit(debtId) };
}
