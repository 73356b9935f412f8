import type { Permission } from './Permission';

/** A contact as the phone stores it. The name may be empty, and the addresses may be invalid. */
export interface AddressBookEntry {
  /** Unique on this phone only. */
  id: string;
  name: string;
  emails: string[];
  phones: string[];
}

export interface AddressBook {
  permission: Permission;
  /** Resolves with every contact, in order of name. */
  readEntries(): Promise<AddressBookEntry[]>;
  /** Whether `readEntries` returns only the contacts that the user selected, on iOS 18 or later. */
  isAccessLimited(): Promise<boolean>;
  /** Lets the user extend limited access. Resolves when the system's picker closes. */
  presentAccessPicker(): Promise<void>;
}
