import {
  type DebtorFields,
  debtorFieldsSchema,
  emailSchema,
  isMobilePhoneNumber,
  normalizePhoneNumber,
} from '@dueleaf/domain';

import type { AddressBookEntry } from '../../../shared/services/AddressBook';

const nameSchema = debtorFieldsSchema.shape.name;

function normalizeName(text: string): string | undefined {
  const truncatedText = text.trim().slice(0, nameSchema.maxLength ?? undefined);
  // Truncation can leave half of a surrogate pair.
  return nameSchema.safeParse(truncatedText.replace(/[\uD800-\uDBFF]$/, '')).data;
}

function sortMobileFirst(phones: string[]): string[] {
  return listDistinct([...phones.filter(isMobilePhoneNumber), ...phones]);
}

function listDistinct(addresses: (string | null | undefined)[]): string[] {
  return [...new Set(addresses.flatMap((address) => address ?? []))];
}

/**
 * Returns `entry` with only values that the server accepts. Parsing a number is slow, so this is
 * called for the rows on screen and never for the whole address book.
 */
export function normalizeContact(
  entry: AddressBookEntry,
  regionCode: string | null,
): AddressBookEntry {
  const emails = listDistinct(entry.emails.map((text) => emailSchema.safeParse(text).data));
  const phones = sortMobileFirst(
    listDistinct(entry.phones.map((text) => normalizePhoneNumber(text, regionCode))),
  );
  const name = normalizeName(entry.name) ?? normalizeName(emails[0] ?? phones[0] ?? '') ?? '';
  return { id: entry.id, name, emails, phones };
}

export function getDefaultDebtorFields({
  id,
  name,
  emails,
  phones,
}: AddressBookEntry): DebtorFields {
  return {
    name,
    email: emails[0] ?? null,
    phone: phones[0] ?? null,
    language: null,
    contactRef: id,
  };
}
