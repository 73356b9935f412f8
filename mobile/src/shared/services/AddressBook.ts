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
}
