import { type Debtor, formatEmailAddress } from '@dueleaf/domain';

export function getDebtorSearchText({ name, email, phone }: Debtor): string {
  return [name, email && formatEmailAddress(email), phone].join(' ');
}
