import { insertNotification } from '../features/notifications/notificationRepository';
import type { PushSender } from '../services';

/** Stores each notification for the lender's devices to fetch. */
export const storedPushSender: PushSender = { sendPush: insertNotification };
