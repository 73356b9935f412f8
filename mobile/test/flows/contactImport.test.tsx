import { screen } from '@testing-library/react-native';

import { BEN, launchWithContacts, openImportFromDebtors } from '../contacts';
import { buildEntry } from '../fakes/addressBook';
import { installFakeAppState, setAppState } from '../fakes/appState';
import {
  enterText,
  expectItems,
  expectNoText,
  expectText,
  pressButton,
  selectOption,
  selectTab,
  toggleCheckbox,
} from '../interactions';

const CLEO = { name: 'Cléo Marchand', emails: ['cleo@example.com'] };

beforeAll(installFakeAppState);

async function openImportFromEditor() {
  await pressButton('Add debt');
  await pressButton(/^Who owes you/);
  await pressButton('Import from contacts');
}

describe('importing from Debtors', () => {
  it('sends only the chosen contact, with its number in E.164', async () => {
    const { lender } = await launchWithContacts({ contacts: [BEN, CLEO] });
    await openImportFromDebtors();
    await toggleCheckbox('Ben Okafor');

    await pressButton('Add 1 debtor');

    await expectItems(lender, '/debtors', [
      { name: 'Ben Okafor', email: 'ben@example.com', phone: '+12025550111', contactRef: '1' },
    ]);
  });

  it('uses the email and the number that the lender chose', async () => {
    const contact = {
      emails: ['a@example.com', 'b@example.com'],
      phones: ['2025550111', '2025550122'],
    };
    const { lender } = await launchWithContacts({ contacts: [contact] });
    await openImportFromDebtors();
    await toggleCheckbox('Ben Okafor');
    await selectOption('b@example.com');
    await selectOption('+1 202 555 0122');

    await pressButton('Add 1 debtor');

    await expectItems(lender, '/debtors', [{ email: 'b@example.com', phone: '+12025550122' }]);
  });

  it('keeps a choice that the search hides', async () => {
    await launchWithContacts({ contacts: [BEN, CLEO] });
    await openImportFromDebtors();
    await toggleCheckbox('Ben Okafor');
    await enterText('Search contacts', 'cleo');
    await expectNoText('Ben Okafor');
    await toggleCheckbox('Cléo Marchand');

    await pressButton('Add 2 debtors');

    await expectText('2 debtors added');
  });

  it('does not offer a contact who is already a debtor', async () => {
    await launchWithContacts({
      contacts: [BEN],
      debtor: { name: 'Benny', email: 'ben@example.com', phone: '+12025550111' },
    });

    await openImportFromDebtors();

    await expectText('Already a debtor: Benny');
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('creates one debtor for two entries of the same person', async () => {
    await launchWithContacts({ contacts: [BEN, { ...BEN, name: 'Ben (work)' }] });
    await openImportFromDebtors();
    await toggleCheckbox('Ben Okafor');
    await toggleCheckbox('Ben (work)');

    await pressButton('Import 2 contacts');

    await expectText('1 debtor added');
  });

  it('queues the import while offline', async () => {
    const { network } = await launchWithContacts({ contacts: [BEN] });
    network.disconnect();
    await openImportFromDebtors();
    await toggleCheckbox('Ben Okafor');

    await pressButton('Add 1 debtor');

    await expectText('Offline · 1 change waiting');
  });

  it('explains an empty address book', async () => {
    await launchWithContacts({ contacts: [] });

    await openImportFromDebtors();

    await expectText('No contacts');
  });

  it('reads the address book again after a failure', async () => {
    const { addressBook } = await launchWithContacts({ contacts: [BEN] });
    addressBook.readEntries.mockRejectedValueOnce(new Error('Injected'));
    await openImportFromDebtors();

    await pressButton('Try again');

    await expectText('Ben Okafor');
  });
});

it('warns about a chosen contact whose number is one digit short', async () => {
  await launchWithContacts({ contacts: [{ phones: ['+44740012345'] }] });
  await openImportFromDebtors();

  await toggleCheckbox('Ben Okafor');

  await expectText(/may have a missing or wrong digit/);
});

describe('an address book of 5,000 contacts', () => {
  const contacts = Array.from({ length: 5000 }, (_, index) => ({
    name: `Contact ${index}`,
    phones: [`(202) 555-${String(index).padStart(4, '0')}`],
  }));

  it('renders only the first rows', async () => {
    await launchWithContacts({ contacts });

    await openImportFromDebtors();

    expect(await screen.findAllByRole('checkbox')).toHaveLength(10);
  });

  it('finds the last contact by the digits of its number', async () => {
    await launchWithContacts({ contacts });
    await openImportFromDebtors();

    await enterText('Search contacts', '2025554999');

    await expectText('Contact 4999');
  });
});

describe('importing from the debt editor', () => {
  it('selects the new debtor', async () => {
    await launchWithContacts({ contacts: [BEN] });
    await openImportFromEditor();
    await toggleCheckbox('Ben Okafor');

    await pressButton('Choose Ben Okafor');

    expect(
      await screen.findByRole('button', { name: /^Who owes you.*Ben Okafor/ }),
    ).toBeOnTheScreen();
  });

  it('selects the existing debtor that matches the contact', async () => {
    await launchWithContacts({
      contacts: [BEN],
      debtor: { name: 'Benny', email: 'ben@example.com' },
    });
    await openImportFromEditor();
    await toggleCheckbox('Ben Okafor');

    await pressButton('Choose Benny');

    expect(await screen.findByRole('button', { name: /^Who owes you.*Benny/ })).toBeOnTheScreen();
  });

  it('returns to the debtor picker after importing several contacts', async () => {
    await launchWithContacts({ contacts: [BEN, CLEO] });
    await openImportFromEditor();
    await toggleCheckbox('Ben Okafor');
    await toggleCheckbox('Cléo Marchand');

    await pressButton('Add 2 debtors');

    expect(await screen.findByRole('radio', { name: 'Cléo Marchand' })).not.toBeChecked();
  });
});

describe('the contacts permission', () => {
  it('is not requested before the lender asks to import', async () => {
    const { addressBook } = await launchWithContacts({});

    await selectTab('Debtors');

    await expectText('Import from contacts');
    expect(addressBook.permission.request).not.toHaveBeenCalled();
  });

  it.each(['denied', 'blocked'])('hides the import after the answer %s', async (answer) => {
    await launchWithContacts({ answer });

    await openImportFromDebtors();

    await expectText(/You can still add debtors by hand/);
    await expectNoText('Import from contacts');
  });

  it('restores the import when it is granted in the system settings', async () => {
    const { addressBook } = await launchWithContacts({ status: 'blocked' });
    await selectTab('Debtors');
    addressBook.permission.status = 'granted';

    await setAppState('active');

    await expectText('Import from contacts');
  });
});

describe('limited access', () => {
  it('lists a contact that is shared through the system’s picker', async () => {
    const { addressBook } = await launchWithContacts({ contacts: [] });
    addressBook.isAccessLimited.mockResolvedValue(true);
    await openImportFromDebtors();
    await expectText('No contacts');
    addressBook.readEntries.mockResolvedValue([buildEntry(CLEO)]);

    await pressButton('Share more contacts');

    await expectText('Cléo Marchand');
  });
});
