import { z } from 'zod';

export const NOTIFICATION_TYPES = ['viewed', 'claimed_paid', 'reminder_failed'] as const;
export const notificationTypeSchema = z.enum(NOTIFICATION_TYPES);
export type NotificationType = z.infer<typeof notificationTypeSchema>;
