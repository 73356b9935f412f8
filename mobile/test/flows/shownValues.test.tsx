import { screen } from '@testing-library/react-native';

import { launchApp, launchOnDebt } from '../app';
import {
  enterText,
  expectItems,
  expectText,
  pressButton,
  selectDate,
  selectTab,
  toggleCheckbox,
} from '../interactions';
import { createLender, setClock } from '../server';

async function launchOnStoredDebt() {
  const lender = await createLender();
  const debt = await lender.createDebt({ amountMinor: 10000 });
  const { network } = await launchOnDebt(lender);
  return { lender, network, url: `/debts/${debt.id}` };
}

describe('a debt that another device has changed', () => {
  it('gets no payment in a currency that was not shown', async () => {
    const { lender, url } = await launchOnStoredDebt();
    await pressButton('Record a payment');
    await enterText('Amount', '50');
    await lender.callApi('PATCH', url, { currency: 'JPY' });

    await pressButton('Save');

    await expectText('1 change wasn’t saved');
    await expectItems(lender, `${url}/payments`, []);
  });

  it('is not marked paid for an amount that arrived while the dialog was open', async () => {
    const { lender, network, url } = await launchOnStoredDebt();
    await pressButton('Mark paid');
    network.disconnect();
    await lender.callApi('PATCH', url, { amountMinor: 30000 });
    network.reconnect();
    await screen.findAllByText('€300.00', { includeHiddenElements: true });

    await pressButton('Yes, it’s paid');

    await expectText('1 change wasn’t saved');
    await expectItems(lender, `${url}/payments`, []);
  });

  it('is not deleted with a payment that was not shown', async () => {
    const { lender, url } = await launchOnStoredDebt();
    await pressButton('More actions');
    await pressButton('Delete debt');
    await lender.callApi('POST', `${url}/payments`, { amountMinor: 1000 });

    await pressButton('Delete');

    await expectText('1 change wasn’t saved');
  });

  it('refuses an amount that was entered in the previous currency', async () => {
    const { lender, url } = await launchOnStoredDebt();
    await pressButton('Edit debt');
    await enterText('Amount', '70');
    await lender.callApi('PATCH', url, { currency: 'JPY' });

    await pressButton('Save');

    await expectText('1 change wasn’t saved');
  });

  it('merges an edit of a different field', async () => {
    const { lender, url } = await launchOnStoredDebt();
    await pressButton('Edit debt');
    await enterText('Amount', '70');
    await lender.callApi('PATCH', url, { title: 'Opera' });

    await pressButton('Save');

    await expectItems(lender, '/debts', [{ title: 'Opera', amountMinor: 7000 }]);
  });
});

describe('the date of a payment', () => {
  async function enterPaymentBeforeLoan() {
    await pressButton('Record a payment');
    await enterText('Amount', '10');
    await selectDate('Paid on', '2027-02-10');
  }

  it('is the day on which the debt was marked paid offline', async () => {
    const { lender, network, url } = await launchOnStoredDebt();
    network.disconnect();
    await pressButton('Mark paid');
    await pressButton('Yes, it’s paid');

    await setClock('2027-03-04T10:00:00Z');
    network.reconnect();

    await expectItems(lender, `${url}/payments`, [{ paidDate: '2027-03-01' }]);
  });

  it('is refused before the loan', async () => {
    await launchOnStoredDebt();
    await enterPaymentBeforeLoan();

    await pressButton('Save');

    await expectText('That date is before you lent the money.');
  });

  it('can become the loan date', async () => {
    const { lender } = await launchOnStoredDebt();
    await enterPaymentBeforeLoan();

    await toggleCheckbox('I lent it earlier: set the loan date to Feb 10');
    await pressButton('Save');

    await expectItems(lender, '/debts', [{ loanDate: '2027-02-10', outstandingMinor: 9000 }]);
  });
});

describe('a debt with payments', () => {
  async function createPartlyPaidDebt() {
    const lender = await createLender();
    const debt = await lender.createDebt({ amountMinor: 10000, loanDate: '2027-01-01' });
    for (const paidDate of ['2027-02-20', '2027-02-10']) {
      await lender.callApi('POST', `/debts/${debt.id}/payments`, { amountMinor: 3000, paidDate });
    }
    return { lender, debt };
  }

  it('lists them by date', async () => {
    const { lender } = await createPartlyPaidDebt();

    await launchOnDebt(lender);

    expect(screen.getAllByText(/^Feb \d+$/).map((text) => text.props.children)).toEqual([
      'Feb 10',
      'Feb 20',
    ]);
  });

  it('offers no other debtor or start date', async () => {
    const { lender } = await createPartlyPaidDebt();
    await launchOnDebt(lender);

    await pressButton('Edit debt');

    await expectText(/are fixed once there are payments/);
    expect(screen.queryByRole('button', { name: /^(Who owes you|Start date)/ })).toBeNull();
  });

  it('is listed with its cancelled and repaid amounts', async () => {
    const { lender, debt } = await createPartlyPaidDebt();
    await lender.callApi('POST', `/debts/${debt.id}/cancel`, {});
    await launchApp(lender);

    await selectTab('Debts');

    await expectText('€40.00 cancelled · €60.00 repaid');
  });
});
