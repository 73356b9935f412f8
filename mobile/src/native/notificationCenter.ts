import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceTranslator } from './createDeviceTranslator';
import { createPermission } from './createPermission';
import type { NotificationCenter } from '../features/notifications/model/createPushService';

/** Android fixes a channel's importance and sound at its creation, so a change needs a new id. */
const CHANNEL_ID = 'debt-alerts';

// Without a handler, a notification is discarded while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const notificationCenter: NotificationCenter = {
  permission: createPermission(Notifications.getPermissionsAsync, async () => {
    // Android 13 shows its prompt only to an app that has a channel.
    await createChannel();
    return Notifications.requestPermissionsAsync();
  }),

  async showMessage({ id, debtId, title, body, isRedacted }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      // A message that is delivered twice has the same `identifier`, so it is displayed once.
      identifier: id,
      content: { title, body, data: { debtId, isRedacted: isRedacted ?? false }, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  async dismissUnredactedMessages() {
    await Notifications.cancelAllScheduledNotificationsAsync();

    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      if (!request.content.data?.isRedacted) {
        await Notifications.dismissNotificationAsync(request.identifier);
      }
    }
  },

  async clearMessages() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },

  onOpen(listener) {
    function reportResponse(response: Notifications.NotificationResponse | null): void {
      const debtId = response?.notification.request.content.data?.debtId;
      if (typeof debtId === 'string') {
        Notifications.clearLastNotificationResponse();
        listener(debtId);
      }
    }

    reportResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },
};

async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    const t = createDeviceTranslator();
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('notifications.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}
