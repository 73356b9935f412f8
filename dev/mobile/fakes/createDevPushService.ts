import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakePushService } from './createFakePushService';
import { createStoredPermission } from './createStoredPermission';
import { readDeviceRegion } from '../../../mobile/src/native/readDeviceRegion';
import type { PushService } from '../../../mobile/src/shared/services/PushService';
import { showToast } from '../../../mobile/src/shared/ui/feedback/showToast';

/** Wraps `createFakePushService` and shows each notification as a toast. */
export function createDevPushService(apiUrl: string): PushService {
  const pushService = createFakePushService(
    { apiUrl, stateStorage: AsyncStorage, deviceRegion: readDeviceRegion() },
    createStoredPermission('notifications'),
  );

  pushService.onReceive(({ id }) => {
    const message = pushService.log.find((shownMessage) => shownMessage.id === id);
    if (message) {
      showToast({
        tone: 'success',
        message: `${message.title}\n${message.body}`,
        action: { label: 'Open', onPress: () => pushService.tapNotification(message) },
      });
    }
  });
  return pushService;
}
