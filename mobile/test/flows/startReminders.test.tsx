import { waitFor } from '@testing-library/react-native';

import { launchOnSettings } from '../app';
import { buildStudentCsv, launchOnImport, readChosenFile, saveImport } from '../imports';
import { expectItems, expectText, pressButton, toggleCheckbox } from '../interactions';
import { createLender, generateEmail, getEmailsTo, runDueJobs } from '../server';

async function importCsv(csv, plan = 'free') {
  await launchOnImport(await createLender({ plan }), csv);
  await readChosenFile();
  await saveImport();
}

it('emails only the chosen debtors', async () => {
  const [chosenEmail, otherEmail] = [generateEmail(), generateEmail()];
  await importCsv(buildStudentCsv([chosenEmail, otherEmail]));
  await expectText('2 debts imported');

  await toggleCheckbox(/Student 2/);
  await pressButton('Turn on for 1 debt');

  await waitFor(async () => {
    await runDueJobs();
    expect(await getEmailsTo(chosenEmail)).toHaveLength(1);
  });
  expect(await getEmailsTo(otherEmail)).toEqual([]);
});

it("previews one message for a debtor's debts", async () => {
  await importCsv('Name,Email,Description,Amount\nAna,ana@example.com,Lessons,25\nAna,,Books,12');

  await pressButton(/^Preview the message .*Lessons/);

  await expectText(/€37\.00/);
});

it("sends one email for a debtor's debts if the import was still unsent", async () => {
  const email = generateEmail();
  const { network } = await launchOnImport(
    await createLender(),
    `Name,Email,Amount\nAna,${email},25\nAna,,12`,
  );
  await readChosenFile();
  network.disconnect();
  await saveImport();
  await pressButton('Turn on for 2 debts');

  network.reconnect();

  await waitFor(async () => {
    await runDueJobs();
    expect(await getEmailsTo(email)).toMatchObject([{ text: expect.stringContaining('€37.00') }]);
  });
});

it('omits a debtor who has only a phone on the free plan', async () => {
  await importCsv('Name,Phone,Amount\nAna,+49 151 23456789,25');

  await expectText(/^1 debt isn’t listed/);
});

it('counts the messages that the daily limit defers', async () => {
  await importCsv(buildStudentCsv(Array.from({ length: 32 }, generateEmail)), 'pro');

  await expectText(/^You can send 30 messages a day, so 2 people/);
});

it('turns reminders on later from Settings', async () => {
  const lender = await createLender();
  await lender.createDebt({ channels: [], remindersPaused: true });
  await launchOnSettings(lender);
  await pressButton('Turn on reminders');

  await pressButton('Select all');
  await pressButton('Turn on for 1 debt');

  await expectItems(lender, '/debts', [{ channels: ['email'], remindersPaused: false }]);
});
