import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { launchApp, openDebtor } from '../app';
import {
  enterText,
  expectItems,
  expectNoText,
  expectText,
  pressButton,
  selectOption,
} from '../interactions';
import { buildDebtFields, claimPaid, createLender } from '../server';

/** Ana owes €10.00 for Pizza, which is due first, and €300.00 for Rent. */
async function createFlatmate() {
  const lender = await createLender();
  const pizza = await lender.createDebt({
    title: 'Pizza',
    amountMinor: 1000,
    dueDate: '2027-03-05',
  });
  const { debtorId } = pizza;
  const rent = await lender.createDebt({ debtorId, title: 'Rent', amountMinor: 30_000 });

  function createLumpSum(fields) {
    return lender.callApi('POST', `/debtors/${debtorId}/payments`, { currency: 'EUR', ...fields });
  }

  return { lender, pizza, rent, createLumpSum };
}

async function launchOnLedger(lender) {
  const device = await launchApp(lender);
  await openDebtor();
  return device;
}

async function enterLumpSum(amountText) {
  await pressButton('Got paid');
  await enterText('Amount', amountText);
}

describe('Got paid', () => {
  it('shows the allocation and the closed debts before Save', async () => {
    await launchOnLedger((await createFlatmate()).lender);

    await enterLumpSum('90');

    await expectText('Pizza, paid off');
    await expectText('Rent, €220.00 left');
    await expectText('Saving closes 1 debt for good: Pizza.');
  });

  it('is one write and one ledger row while offline', async () => {
    const { network } = await launchOnLedger((await createFlatmate()).lender);
    network.disconnect();

    await enterLumpSum('90');
    await pressButton('Save');

    await expectText('−€90.00');
    await expectText('Balance €220.00');
    await expectText(/^Offline · 1 /);
  });

  it('counts once while its response is lost', async () => {
    const { network } = await launchOnLedger((await createFlatmate()).lender);
    const faults = ['lostResponse'];
    network.injectFaults(({ method }) =>
      method === 'GET' ? 'none' : (faults.pop() ?? 'serverError'),
    );

    await enterLumpSum('90');
    await pressButton('Change');
    await enterText('Pizza', '5');
    await enterText('Rent', '85');
    await pressButton('Save');

    await expectText('−€90.00');
    await expectNoText('Today · Not sent yet');
    await expectText('€220.00');
  });

  it('answers the claim that the lender chooses', async () => {
    const { lender, rent } = await createFlatmate();
    await claimPaid(rent, { amount: '90' });
    await launchOnLedger(lender);

    await enterLumpSum('90');
    await selectOption('Yes, €90.00 for Rent');
    await pressButton('Save');

    await expectItems(lender, '/debts?status=active', [
      { title: 'Rent', outstandingMinor: 22_000 },
    ]);
  });

  it('names the excess when a refused lump sum is corrected', async () => {
    const { lender, pizza, rent } = await createFlatmate();
    await launchOnLedger(lender);
    await enterLumpSum('305');
    await lender.callApi('POST', `/debts/${pizza.id}/mark-paid`, {});
    await pressButton('Save');

    await pressButton('1 change wasn’t saved');
    await pressButton('Correct it');
    await expectText('That is €5.00 more than is still owed.');
    await enterText('Amount', '295');
    await pressButton('Save');

    await expectItems(lender, `/debts/${rent.id}/payments`, [{ amountMinor: 29_500 }]);
  });

  it('labels a forgiven debt as forgiven', async () => {
    await launchOnLedger((await createFlatmate()).lender);

    await enterLumpSum('10');
    await pressButton('Offset, forgive, date or note');
    await selectOption('Forgive');
    await pressButton('Save');
    await pressButton('+€10.00');

    await expectText('Payments');
    await expectText('Forgiven');
    await expectNoText('Paid');
  });
});

describe('deleting a lump sum', () => {
  it('deletes it whole if it closed no debt', async () => {
    const { lender, pizza, rent, createLumpSum } = await createFlatmate();
    const allocations = [pizza, rent].map(({ id }) => ({ debtId: id, amountMinor: 500 }));
    await createLumpSum({ amountMinor: 1000, allocations });
    await launchOnLedger(lender);

    await pressButton('−€10.00');
    await pressButton('Delete entry');
    await pressButton('Delete');

    await expectItems(lender, `/debts/${pizza.id}/payments`, []);
    await expectItems(lender, `/debts/${rent.id}/payments`, []);
  });

  it('says that its share on a closed debt stays', async () => {
    const { lender, createLumpSum } = await createFlatmate();
    await createLumpSum({ amountMinor: 9000 });
    await launchOnLedger(lender);

    await pressButton('−€90.00');
    await pressButton('Delete entry');
    await expectText(/^Only the €80.00 for Rent is deleted.*The other €10.00 stays/);
    await pressButton('Delete');

    await expectText('−€10.00');
  });
});

it('leaves an offset out of the repaid sum on Home', async () => {
  const { lender, createLumpSum } = await createFlatmate();
  await createLumpSum({ amountMinor: 9000, kind: 'offset' });

  await launchApp(lender);

  await expectText('Not counted as repaid: €90.00 offset');
  expect(screen.getByLabelText('Mar: lent €310.00, repaid €0.00')).toBeOnTheScreen();
});

describe('the ledger of 1,000 debts', () => {
  async function launchOnLargeLedger() {
    const lender = await createLender({ plan: 'pro' });
    const { id: debtorId } = await lender.createDebtor();
    const debts = Array.from({ length: 1000 }, () =>
      buildDebtFields({ id: randomUUID(), debtorId, channels: [], remindersPaused: true }),
    );
    await lender.callApi('POST', '/debts/batch', { debts });
    await launchOnLedger(lender);
    await expectText('Balance €50,000.00');
  }

  it('mounts only some rows of the history', async () => {
    await launchOnLargeLedger();

    expect(screen.getAllByText('+€50.00').length).toBeLessThan(50);
  });

  it('mounts only some of the open debts after "Show all"', async () => {
    await launchOnLargeLedger();

    await pressButton(/^Show all/);

    await expectText('Show fewer');
    expect(screen.getAllByText('Due Jun 1').length).toBeLessThan(50);
  });
});
