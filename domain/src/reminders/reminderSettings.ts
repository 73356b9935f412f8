import { z } from 'zod';

export const CHANNELS = ['email', 'sms'] as const;
export const channelSchema = z.enum(CHANNELS);
export type Channel = z.infer<typeof channelSchema>;

/** At least one channel, without duplicates, in the order of `CHANNELS`. */
export const channelsSchema = z
  .array(channelSchema)
  .min(1)
  .overwrite((channels) => CHANNELS.filter((channel) => channels.includes(channel)));

export const REMINDER_INTERVALS_DAYS = [1, 3, 7, 14] as const;
export const reminderIntervalSchema = z.literal(REMINDER_INTERVALS_DAYS);

export const SEND_WINDOW_START_HOUR = 9;
export const SEND_WINDOW_END_HOUR = 20;

/** The minimum time between two "Send now" requests for one debt. */
export const MANUAL_REMINDER_COOLDOWN_MS = 24 * 60 * 60 * 1000;

export function isHourInSendWindow(localHour: number): boolean {
  return localHour >= SEND_WINDOW_START_HOUR && localHour < SEND_WINDOW_END_HOUR;
}

export interface ChannelAddresses {
  email: string | null;
  phone: string | null;
}

export function getChannelAddress(addresses: ChannelAddresses, channel: Channel): string | null {
  return channel === 'email' ? addresses.email : addresses.phone;
}
