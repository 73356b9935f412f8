import { launchApp } from './app';
import { createFakeAddressBook } from './fakes/addressBook';
import { pressButton, selectTab } from './interactions';
import { createLender } from './server';

export const BEN = { name: 'Ben Okafor', emails: ['ben@example.com'], phones: ['(202) 555-0111'] };

export async function launchWithContacts({ debtor, ...addressBookState }) {
  const lender = await createLender();
  if (debtor) {
    await lender.createDebtor(debtor);
  }
  const addressBook = createFakeAddressBook(addressBookState);
  const { network } = await launchApp(lender, { addressBook });
  return { lender, addressBook, network };
}

export async function openImportFromDebtors() {
  await selectTab('Debtors');
  await pressButton('Import from contacts');
}
