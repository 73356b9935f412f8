import { useEffect, useState } from 'react';

import type { AddressBookEntry } from '../../../shared/services/AddressBook';
import { useServices } from '../../../shared/services/useServices';

type Entries = AddressBookEntry[] | 'loading' | 'failed';

/**
 * Returns the entries and a function that reloads them. Entries are never put in the Redux store.
 */
export function useAddressBookEntries(): [Entries, () => void] {
  const { addressBook } = useServices();
  const [entries, setEntries] = useState<Entries>('loading');

  useEffect(() => {
    if (entries === 'loading') {
      addressBook.readEntries().then(setEntries, () => setEntries('failed'));
    }
  }, [addressBook, entries]);

  return [entries, () => setEntries('loading')];
}
