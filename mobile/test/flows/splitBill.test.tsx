import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchApp, restartApp } from '../app';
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
import { addParticipants, getDraftAmounts } from '../receipts';
import { buildDebtFields, createLender } from '../server';

const NAMES = ['Ana Ruiz', 'Ben Okoro', 'Cleo Park', 'Dev Shah', 'Eva Lind'];

async function createLenderWithDebtors() {
  const lender = await createLender();
  const debtors = await Promise.all(NAMES.map((name) => lender.createDebtor({ name })));
  return { lender, debtors };
}

async function launchOnSplit() {
  const { lender, debtors } = await createLenderWithDebtors();
  const device = await launchApp(lender);
  await pressButton('Split a bill');
  await enterText('Total', '90');
  return { lender, debtors, device };
}

/** Ana has paid her 50.00, and Ben has paid 20.00 of his. */
async function launchWithGroup() {
  const { lender, debtors } = await createLenderWithDebtors();
  const { debts } = await lender.callApi('POST', '/debts/batch', {
    groupTitle: 'Holiday flat',
    debts: debtors.slice(0, 3).map(({ id }) => buildDebtFields({ debtorId: id })),
  });
  await lender.callApi('POST', `/debts/${debts[0].id}/mark-paid`, {});
  await lender.callApi('POST', `/debts/${debts[1].id}/payments`, { amountMinor: 2000 });
  const device = await launchApp(lender);
  await selectTab('Debts');
  return device;
}

function expectStoredShares(lender, expectedShares) {
  return waitFor(async () => {
    const debts = await lender.listItems('/debts');
    const shares = debts.map((debt) => `${debt.debtorName}: ${debt.amountMinor}`);
    expect(shares.sort()).toEqual(expectedShares);
  });
}

describe('splitting a bill without a photo', () => {
  it('takes 10 presses for five existing debtors', async () => {
    const press = jest.spyOn(fireEvent, 'press');
    const { lender } = await launchOnSplit();

    await addParticipants(NAMES);
    await pressButton('Review debts');
    await enterText('What was the bill for?', 'Gift');
    await pressButton('Save 5 debts');

    await expectItems(lender, '/debts', Array(5).fill({ amountMinor: 1800, groupTitle: 'Gift' }));
    expect(press).toHaveBeenCalledTimes(10);
  });

  it('counts a couple twice', async () => {
    await launchOnSplit();
    await addParticipants(['Ana Ruiz', 'Ben Okoro']);
    await selectOption('Shares');
    await pressButton('One more share for Ana Ruiz');

    await pressButton('Review debts');

    expect(await getDraftAmounts()).toEqual(['€60.00', '€30.00']);
  });

  it("reviews exact amounts with the lender's share and the emails", async () => {
    await launchOnSplit();
    await toggleCheckbox('Me');
    await addParticipants(['Ana Ruiz']);
    await selectOption('Amounts');
    await pressButton('Ana Ruiz');
    await enterText('Amount', '70');
    await pressButton('Save');

    await pressButton('Review debts');

    await expectText('Your share: €20.00');
    await expectText('1 person gets an email right away.');
  });

  it('starts with the tone of the latest debt', async () => {
    const { lender, debtors } = await createLenderWithDebtors();
    await lender.createDebt({ debtorId: debtors[0].id, reminderTone: 'firm' });
    await launchApp(lender);
    await expectText('€50.00');
    await pressButton('Split a bill');
    await enterText('Total', '90');
    await addParticipants(['Ben Okoro']);
    await pressButton('Review debts');

    await pressButton('Save 1 debt');

    await expectItems(lender, '/debts', [{ reminderTone: 'firm' }, { reminderTone: 'firm' }]);
  });

  it('adjusts the debt of a person who was added by name', async () => {
    await launchOnSplit();
    await pressButton('Add people');
    await enterText('Search or type a new name', 'Finn');
    await pressButton('Add “Finn” as a new person');
    await pressButton('Done');
    await pressButton('Review debts');

    await pressButton('Finn');
    await enterText('What is it for?', 'Taxi');
    await pressButton('Done');

    await expectText('Taxi');
  });

  it('arrives once and whole after an offline save, a restart and a lost response', async () => {
    const { lender, device } = await launchOnSplit();
    await pressButton('Add people');
    await toggleCheckbox('Ana Ruiz');
    device.network.disconnect();
    await enterText('Search or type a new name', 'Finn');
    await pressButton('Add “Finn” as a new person');
    await pressButton('Done');
    await pressButton('Review debts');
    await pressButton('Save 2 debts');
    await expectText('0 of 2 paid');
    await expectText('Offline · 1 change waiting');

    await restartApp(device);
    await expectText('Offline · 1 change waiting');
    device.network.reconnect();
    device.network.injectFaults(({ url }) => (url === '/debts/batch' ? 'lostResponse' : 'none'));
    await expectItems(lender, '/debts', [{}, {}]);
    device.network.reconnect();

    await expectNoText(/1 change/);
    await expectStoredShares(lender, ['Ana Ruiz: 4500', 'Finn: 4500']);
  });

  it('can be saved again without a debtor who was deleted on another phone', async () => {
    const { lender, debtors } = await launchOnSplit();
    await addParticipants(['Ana Ruiz', 'Ben Okoro', 'Cleo Park']);
    await pressButton('Review debts');
    await lender.callApi('DELETE', `/debtors/${debtors[0].id}`);
    await pressButton('Save 3 debts');
    await pressButton('Review it');
    await pressButton('Correct it');

    await pressButton('Replace or remove them');
    await pressButton('Remove them from the split');
    await pressButton('Save 2 debts');

    await expectStoredShares(lender, ['Ben Okoro: 4500', 'Cleo Park: 4500']);
  });

  it('starts from the people of an earlier split', async () => {
    await launchWithGroup();
    await pressButton('Split a bill');
    await enterText('Total', '90');
    await pressButton('Add people');

    await pressButton('Everyone from “Holiday flat”');
    await pressButton('Done');

    expect(await screen.findByLabelText('Cleo Park · €30.00')).toBeOnTheScreen();
  });

  it("shows the free plan's limit while people are chosen", async () => {
    await launchWithGroup();
    await pressButton('Split a bill');

    await addParticipants(NAMES);

    await expectText('The free plan has room for 3 more open debts.');
    await expectText('Remove the limit with PRO');
  });
});

describe('a group', () => {
  it('shares names and amounts, but no link', async () => {
    const { services } = await launchWithGroup();
    await pressButton('Holiday flat');

    await pressButton('Share with everyone');

    expect(services.sharing.shareText.mock.lastCall[0].split('\n')).toEqual([
      'Holiday flat',
      '',
      'Ana Ruiz: €50.00, settled',
      'Ben Okoro: €30.00 left of €50.00',
      'Cleo Park: €50.00',
      '',
      'Left to pay: €80.00',
    ]);
  });

  it('opens from one of its debts', async () => {
    await launchWithGroup();
    await pressButton('Cleo Park');

    await pressButton('Shared bill');

    await expectText('€80.00');
  });
});
