import { z } from 'zod';

import { instantSchema } from '../dates/calendarDate';
import { idSchema } from '../text/textSchemas';

export const NOTIFICATION_TYPES = [
  'viewed',
  'claimed_paid',
  'claim_unanswered',
  'promised',
  'disputed',
  'reminder_failed',
  'promise_missed',
  'opted_out',
  'debt_due',
  'series_paused',
] as const;
export const notificationTypeSchema = z.enum(NOTIFICATION_TYPES);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

const storedNotificationSchema = z.object({
  id: z.string(),
  debtId: idSchema,
  type: notificationTypeSchema,
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
});
export type StoredNotification = z.infer<typeof storedNotificationSchema>;

/** Asks `GET /notifications` for the current cursor and no items. */
export const LATEST_NOTIFICATION_CURSOR = 'latest';

export const notificationPageSchema = z.object({
  items: z.array(storedNotificationSchema),
  nextCursor: z.string().nullable().describe('Null unless more notifications are waiting'),
  cursor: z.string().describe('The cursor for the next request'),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;
