import { LATEST_NOTIFICATION_CURSOR, type NotificationPage, type Session } from '@dueleaf/domain';
import isEqual from 'lodash.isequal';

import { createSessionClient } from '../../../shared/api/createSessionClient';
import { unwrapResult } from '../../../shared/api/requestResult';
import { createI18n } from '../../../shared/i18n/createI18n';
import { getLanguage } from '../../../shared/i18n/getLanguage';
import { readPreferences } from '../../../shared/preferences/readPreferences';
import type { AppServices } from '../../../shared/services/AppServices';
import { createEmitter } from '../../../shared/services/createEmitter';
import type { PushMessage, PushService } from '../../../shared/services/PushService';

const REGISTRATION_KEY = 'pushRegistration';

/** The operating system's local notification API. */
export interface NotificationCenter extends Pick<
  PushService,
  'permission' | 'onOpen' | 'dismissUnredactedMessages'
> {
  showMessage(message: PushMessage): Promise<void>;
  clearMessages(): Promise<void>;
}

export type PushDependencies = Pick<AppServices, 'apiUrl' | 'stateStorage' | 'deviceRegion'>;

interface Registration {
  userId: string;
  cursor: string;
}

/** Delivers messages without a push provider: it fetches them and shows local notifications. */
export function createPushService(
  { apiUrl, stateStorage, deviceRegion }: PushDependencies,
  notificationCenter: NotificationCenter,
): PushService {
  const { permission, onOpen } = notificationCenter;
  const receivedMessages = createEmitter<PushMessage>();
  let latestOperation: Promise<unknown> = Promise.resolve();

  /**
   * Runs operations one at a time, each with the stored registration. The app and the background
   * task share one JavaScript runtime, so this serializes both.
   */
  function runExclusively<Result>(
    operation: (storedRegistration: Registration | null) => Result | Promise<Result>,
  ): Promise<Result> {
    const result = latestOperation.then(async () => {
      const json = await stateStorage.getItem(REGISTRATION_KEY);
      return operation(json ? (JSON.parse(json) as Registration) : null);
    });
    latestOperation = result.catch(() => undefined);
    return result;
  }

  function writeRegistration(registration: Registration): Promise<void> {
    return stateStorage.setItem(REGISTRATION_KEY, JSON.stringify(registration));
  }

  async function redactIfLockEnabled(message: PushMessage): Promise<PushMessage> {
    const preferences = await readPreferences(stateStorage);
    if (!preferences.isLockEnabled) {
      return message;
    }

    const { t } = createI18n(getLanguage(preferences, deviceRegion));
    return {
      ...message,
      title: t('notifications.redacted.title'),
      body: t('notifications.redacted.body'),
      isRedacted: true,
    };
  }

  async function deliverPage(userId: string, { items, cursor }: NotificationPage): Promise<void> {
    const isPermitted = (await permission.getStatus()) === 'granted';
    for (const message of items) {
      if (isPermitted) {
        await notificationCenter.showMessage(await redactIfLockEnabled(message));
      }
      receivedMessages.emit(message);
    }
    await writeRegistration({ userId, cursor });
  }

  async function fetchMessages(session: Session): Promise<void> {
    const registration = await runExclusively((storedRegistration) => storedRegistration);
    if (registration?.userId !== session.user.id) {
      return;
    }

    // The request runs outside the lock, so that a slow server cannot delay a sign-out.
    const sendRequest = createSessionClient(apiUrl, session);
    const page = unwrapResult(
      await sendRequest<NotificationPage>({
        url: '/notifications',
        params: { cursor: registration.cursor },
      }),
    );

    const isComplete = await runExclusively(async (storedRegistration) => {
      // Another fetch has delivered from the same cursor, or the lender has signed out.
      if (!isEqual(storedRegistration, registration)) {
        return false;
      }
      await deliverPage(registration.userId, page);
      return page.nextCursor === null;
    });
    if (!isComplete) {
      await fetchMessages(session);
    }
  }

  return {
    permission,
    onOpen,
    onReceive: receivedMessages.subscribe,
    fetchMessages,
    dismissUnredactedMessages: () =>
      runExclusively(() => notificationCenter.dismissUnredactedMessages()),
    register: ({ user }) =>
      runExclusively(async (storedRegistration) => {
        if (storedRegistration?.userId !== user.id) {
          await writeRegistration({ userId: user.id, cursor: LATEST_NOTIFICATION_CURSOR });
        }
      }),
    unregister: () =>
      runExclusively(async () => {
        await Promise.all([
          stateStorage.removeItem(REGISTRATION_KEY),
          notificationCenter.clearMessages(),
        ]);
      }),
  };
}
