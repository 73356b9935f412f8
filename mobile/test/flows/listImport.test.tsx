import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../app';
import { createCsvFile } from '../fakes/files';
import { buildStudentCsv, launchOnImport, readChosenFile, saveImport } from '../imports';
import {
  enterText,
  expectItems,
  expectText,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '../interactions';
import { createLender, generateEmail, getEmailsTo, runDueJobs } from '../server';

const SINGLE_ROW_CSV = 'Name,Description,Amount\nAna Ruiz,Lessons,25';

function generateEmails(count) {
  return Array.from({ length: count }, generateEmail);
}

async function expectDebtCount(lender, count) {
  await waitFor(async () => expect(await lender.listItems('/debts')).toHaveLength(count));
}

afterEach(() => jest.restoreAllMocks());

describe('saving', () => {
  it('imports 40 rows from the empty Home in 4 taps', async () => {
    const lender = await createLender({ plan: 'pro' });
    const { services } = await launchApp(lender);
    services.filePicker.pickSpreadsheet.mockResolvedValue(
      createCsvFile(buildStudentCsv(generateEmails(40))),
    );
    const pressSpy = jest.spyOn(fireEvent, 'press');

    await pressButton('Import a list');
    await readChosenFile();
    await saveImport();

    await expectDebtCount(lender, 40);
    expect(pressSpy).toHaveBeenCalledTimes(4);
  });

  it('sends no message', async () => {
    const lender = await createLender();
    const email = generateEmail();
    await launchOnImport(lender, buildStudentCsv([email]));
    await readChosenFile();

    await saveImport();

    await expectDebtCount(lender, 1);
    await runDueJobs();
    expect(await getEmailsTo(email)).toEqual([]);
  });

  it('saves once for a double tap', async () => {
    const { network } = await launchOnImport(await createLender(), SINGLE_ROW_CSV);
    await readChosenFile();
    network.disconnect();
    const saveButton = await screen.findByRole('button', { name: 'Import 1 debt' });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await expectText(/1 change waiting/);
  });

  it('selects no row of a file that was already imported', async () => {
    await launchOnImport(await createLender(), SINGLE_ROW_CSV);
    await readChosenFile();
    await saveImport();
    await pressButton('Done');

    await pressButton('Import a list');
    await readChosenFile();

    expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  it('adds a missing email to an existing debtor', async () => {
    const lender = await createLender();
    await lender.createDebtor({ name: 'Student 1', email: null });
    await launchOnImport(lender, buildStudentCsv(['student@example.com']));
    await readChosenFile();

    await saveImport();

    await expectItems(lender, '/debtors', [{ email: 'student@example.com' }]);
  });

  it('keeps the rows that the lender chooses within the free limit', async () => {
    const lender = await createLender();
    await launchOnImport(lender, buildStudentCsv(generateEmails(6)));
    await readChosenFile();
    await expectText(/you have room for 5/);

    await toggleCheckbox(/Student 1/);
    await toggleCheckbox(/Student 6/);
    await pressButton('Continue');
    await saveImport();

    await expectItems(
      lender,
      '/debtors',
      [2, 3, 4, 5, 6].map((number) => ({ name: `Student ${number}` })),
    );
  });

  it('imports the first rows of a list that exceeds the write queue', async () => {
    const rows = Array.from({ length: 250 }, (_, index) => `Ana,${index + 1},${'語'.repeat(2000)}`);
    const lender = await createLender({ plan: 'pro' });
    await launchOnImport(lender, ['Name,Amount,Notes', ...rows].join('\n'));
    await readChosenFile();
    await saveImport();

    await pressButton(/^Import$/);

    await expectText('100 debts imported');
  });

  it('saves a refused batch again after its debtor was deleted', async () => {
    const lender = await createLender();
    const debtor = await lender.createDebtor();
    const { network } = await launchOnImport(lender, SINGLE_ROW_CSV);
    await readChosenFile();
    network.disconnect();
    await saveImport();
    await lender.callApi('DELETE', `/debtors/${debtor.id}`);
    network.reconnect();
    await expectText(/^Your import wasn’t saved/);

    await pressButton(/1 change wasn’t saved/);
    await pressButton('Correct it');
    await saveImport();

    await expectItems(lender, '/debts', [{ debtorName: 'Ana Ruiz', amountMinor: 2500 }]);
  });
});

describe('reading', () => {
  it('asks for the date order of pasted rows', async () => {
    await launchOnImport(await createLender());
    await selectOption('Paste rows');
    await enterText('Rows from your spreadsheet', 'Name\tAmount\tDue date\nAna\t25\t04/05/2027');
    await pressButton('Continue');

    await selectOption('The day');
    await pressButton('Continue');

    await expectText('Due May 4');
  });

  it('reassigns a column', async () => {
    await launchOnImport(await createLender(), 'Name,Amount,Agreed\nAna,25,40');
    await pressButton('Choose a file');

    await pressButton(/Agreed/);
    await selectOption('Amount');
    await pressButton('Continue');

    await expectText('€40.00');
  });

  it("marks a Splitwise export's shares as a proposal", async () => {
    const csv =
      'Date,Description,Category,Cost,Currency,Lena,Ana,Ben,Cem\n2027-02-01,Cabin,General,100.00,EUR,30.00,10.00,-20.00,-20.00';
    await launchOnImport(await createLender(), csv);
    await pressButton('Choose a file');

    await selectOption('Lena');
    await pressButton('Continue');

    await expectText(/^These debts are a proposal/);
  });

  it('lists a row that is left out with its number and reason', async () => {
    await launchOnImport(await createLender(), `${SINGLE_ROW_CSV}\nBen,Books,-5`);
    await readChosenFile();

    await selectOption('Left out (1)');

    await expectText('Row 3');
    await expectText('The amount is zero or negative.');
  });

  it.each([
    [
      'a binary file',
      { bytes: Buffer.from('d0cf11e0a1b11ae100000000', 'hex') },
      /^We can’t read that kind of file/,
    ],
    ['a file over 5 MB', { sizeBytes: 6_000_000 }, /Keep it under 5 MB/],
  ])('names the cause of refusing %s', async (_name, fileFields, expectedMessage) => {
    await launchOnImport(await createLender(), '', fileFields);

    await pressButton('Choose a file');

    await expectText(expectedMessage);
  });

  it('reads the same file again after a connection failure', async () => {
    const { network } = await launchOnImport(await createLender(), SINGLE_ROW_CSV);
    network.disconnect();
    await pressButton('Choose a file');
    await screen.findByRole('alert', { name: /^Reading a list needs a connection/ });
    network.reconnect();

    await pressButton('Try again');

    await expectText('Your list');
  });

  it('asks before Back discards a list', async () => {
    await launchOnImport(await createLender(), SINGLE_ROW_CSV);
    await pressButton('Choose a file');
    await expectText('Your list');

    await pressButton('Back');
    await pressButton('Back');

    await expectText('Discard your changes?');
  });
});
