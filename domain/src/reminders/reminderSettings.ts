import { z } from 'zod';

export const CHANNELS = ['email', 'sms'] as const;
export const channelSchema = z.enum(CHANNELS);
export type Channel = z.infer<typeof channelSchema>;

/** Without duplicates, in the order of `CHANNELS`. */
export const channelsSchema = z
  .array(channelSchema)
  .overwrite((channels) => CHANNELS.filter((channel) => channels.includes(channel)));

export const REMINDER_INTERVALS_DAYS = [1, 3, 7, 14] as const;
export const reminderIntervalSchema = z.literal(REMINDER_INTERVALS_DAYS);

export const REMINDER_TONES = ['friendly', 'firm'] as const;
export type ReminderTone = (typeof REMINDER_TONES)[number];

export interface ChannelAddresses {
  email: string | null;
  phone: string | null;
}

export function getChannelAddress(addresses: ChannelAddresses, channel: Channel): string | null {
  return channel === 'email' ? addresses.email : addresses.phone;
}

export function addChannel(channels: Channel[], addedChannel: Channel): Channel[] {
  return CHANNELS.filter((channel) => channel === addedChannel || channels.includes(channel));
}

export function removeChannels(channels: Channel[], removedChannels: Channel[]): Channel[] {
  return channels.filter((channel) => !removedChannels.includes(channel));
}
