import { waitFor } from '@testing-library/react-native';

import { launchApp, launchOnDebt, openDebtor } from '../app';
import { expectItems, expectText, pressButton, toggleCheckbox } from '../interactions';
import { createLender } from '../server';

/** Ana has been sent Concert tickets, but neither Pizza nor Gift. Anita owes €50.00 too. */
async function launchOnMenu() {
  const lender = await createLender();
  const { debtorId } = await lender.createDebt();
  const unsentFields = { debtorId, channels: [], remindersPaused: true };
  await lender.createDebt({ ...unsentFields, title: 'Pizza' });
  await lender.createDebt({ ...unsentFields, title: 'Gift' });
  await lender.createDebt({ debtorId: (await lender.createDebtor({ name: 'Anita' })).id });

  const device = await launchApp(lender);
  await openDebtor();
  await pressButton('More actions');
  return { lender, ...device };
}

it('shares the statement with only the ticked debts added', async () => {
  const { lender, services } = await launchOnMenu();

  await pressButton('Share statement');
  await toggleCheckbox('Pizza');
  await pressButton('Share link');

  await expectItems(lender, '/activity?type=shared', [{ debtTitle: 'Pizza' }]);
  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/\/s\/[\w-]{32}$/));
});

it('shares the record of one debt as a PDF', async () => {
  const { pdfPrinter, sharing } = (await launchOnMenu()).services;

  await pressButton('Record as PDF');
  await pressButton('Pizza');

  await waitFor(() =>
    expect(sharing.shareFile).toHaveBeenCalledWith({ fileName: 'dueleaf-record-2027-03-01.pdf' }),
  );
  const [html] = pdfPrinter.printToFile.mock.calls[0];
  expect(html).toContain('Pizza');
  expect(html).not.toContain('Gift');
});

it("shares a debt's record from its own screen", async () => {
  const lender = await createLender();
  const { debtorId } = await lender.createDebt();
  await lender.createDebt({ debtorId, title: 'Gift' });
  const { pdfPrinter, sharing } = (await launchOnDebt(lender)).services;

  await pressButton('More actions');
  await pressButton('Record as PDF');

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  const [html] = pdfPrinter.printToFile.mock.calls[0];
  expect(html).toContain('Concert tickets');
  expect(html).not.toContain('Gift');
});

it('says that the PDF needs a connection', async () => {
  const { network } = await launchOnMenu();
  network.disconnect();

  await pressButton('Record as PDF');
  await pressButton('All debts');

  await expectText(/^The PDF couldn’t be made/);
});

it('merges a duplicate after a summary', async () => {
  const { lender } = await launchOnMenu();

  await pressButton('Merge with a duplicate');
  await pressButton('Anita');
  await expectText(/Takes over 1 debt\s+• Owes you €200.00 in all/);
  await pressButton('Merge');

  await expectItems(lender, '/debtors', [
    { name: 'Ana Ruiz', balances: [{ amountMinor: 20_000 }] },
  ]);
});
