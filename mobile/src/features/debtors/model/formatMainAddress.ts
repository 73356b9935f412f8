import { type ChannelAddresses, formatEmailAddress, formatPhoneNumber } from '@dueleaf/domain';

/** Returns the email address, or else the phone number, for a one-line subtitle. */
export function formatMainAddress({ email, phone }: ChannelAddresses): string | null {
  return email ? formatEmailAddress(email) : phone && formatPhoneNumber(phone);
}
