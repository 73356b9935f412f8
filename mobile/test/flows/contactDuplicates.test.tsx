import { launchApp } from '../app';
import { BEN, launchWithContacts, openImportFromDebtors } from '../contacts';
import {
  expectItems,
  expectText,
  pressButton,
  selectOption,
  selectTab,
  toggleCheckbox,
} from '../interactions';
import { createLender } from '../server';

describe('a contact that may be a duplicate', () => {
  it('adds its addresses to a typed debtor of the same name', async () => {
    const { lender } = await launchWithContacts({
      contacts: [BEN],
      debtor: { name: 'ben okafor', email: null },
    });
    await openImportFromDebtors();
    await toggleCheckbox('Ben Okafor');

    await pressButton('Import 1 contact');

    await expectItems(lender, '/debtors', [{ email: 'ben@example.com', phone: '+12025550111' }]);
  });

  it('adds its number to a debtor with the same email', async () => {
    const { lender } = await launchWithContacts({
      contacts: [BEN],
      debtor: { name: 'Benny', email: 'ben@example.com' },
    });
    await openImportFromDebtors();
    await toggleCheckbox('Ben Okafor');

    await pressButton('Import 1 contact');

    await expectItems(lender, '/debtors', [{ email: 'ben@example.com', phone: '+12025550111' }]);
  });

  it('becomes a second debtor when the lender says it is someone else', async () => {
    const { lender } = await launchWithContacts({
      contacts: [BEN],
      debtor: { name: 'Ben Okafor', email: null },
    });
    await openImportFromDebtors();
    await toggleCheckbox('Ben Okafor');
    await selectOption('Someone else');

    await pressButton('Add 1 debtor');

    await expectItems(lender, '/debtors', [{ name: 'Ben Okafor' }, { name: 'Ben Okafor' }]);
  });

  it('becomes a second debtor by default when its email differs', async () => {
    const { lender } = await launchWithContacts({
      contacts: [BEN],
      debtor: { name: 'Ben Okafor', email: 'other@example.com' },
    });
    await openImportFromDebtors();
    await toggleCheckbox('Ben Okafor');

    await pressButton('Add 1 debtor');

    await expectItems(lender, '/debtors', [{ name: 'Ben Okafor' }, { name: 'Ben Okafor' }]);
  });

  it('is combined with another chosen contact of the same name', async () => {
    const { lender } = await launchWithContacts({
      contacts: [{ emails: BEN.emails }, { name: 'BEN OKAFOR', phones: BEN.phones }],
    });
    await openImportFromDebtors();
    await toggleCheckbox('Ben Okafor');
    await toggleCheckbox('BEN OKAFOR');

    await pressButton('Import 2 contacts');

    await expectItems(lender, '/debtors', [{ email: 'ben@example.com', phone: '+12025550111' }]);
  });

  it('is not added again after its import on another phone', async () => {
    const { lender } = await launchWithContacts({
      contacts: [{ name: 'Ben Okafor' }],
      debtor: { name: 'Ben Okafor', email: null, contactRef: '99' },
    });
    await openImportFromDebtors();
    await toggleCheckbox('Ben Okafor');

    await pressButton('Import 1 contact');

    await expectText('Already in your list');
    await expectItems(lender, '/debtors', [{ contactRef: '99' }]);
  });

  it('is imported when it shares only a landline with a debtor', async () => {
    const { lender } = await launchWithContacts({
      contacts: [{ phones: ['+442079460123'] }],
      debtor: { email: null, phone: '+442079460123' },
    });
    await openImportFromDebtors();
    await toggleCheckbox('Ben Okafor');

    await pressButton('Add 1 debtor');

    await expectItems(lender, '/debtors', [{ phone: '+442079460123' }, { phone: '+442079460123' }]);
  });
});

describe('a contact that two offline phones have imported', () => {
  it('is merged on request', async () => {
    const lender = await createLender();
    const { name, email } = await lender.createDebtor();
    await lender.createDebtor({ name, email });
    await launchApp(lender);
    await selectTab('Debtors');

    await pressButton('Merge them');
    await pressButton('Merge');

    await expectItems(lender, '/debtors', [{ name: 'Ana Ruiz' }]);
  });
});
