import { screen } from '@testing-library/react-native';

import { launchApp, launchOnDebt } from '../app';
import {
  enterText,
  expectBalance,
  expectNoText,
  expectText,
  pressButton,
  selectTab,
} from '../interactions';
import { claimPaid, createLender } from '../server';

async function createLenderWith80EuroDebt({ paidMinor = 0 } = {}) {
  const lender = await createLender();
  const debt = await lender.createDebt({ amountMinor: 8000 });
  if (paidMinor > 0) {
    await lender.callApi('POST', `/debts/${debt.id}/payments`, { amountMinor: paidMinor });
  }
  return { lender, debt };
}

async function recordPayment(amountText) {
  await pressButton('Record a payment');
  await enterText('Amount', amountText);
  await pressButton('Save');
}

describe('recording a payment', () => {
  it('reduces the outstanding amount at once, offline too', async () => {
    const { lender } = await createLenderWith80EuroDebt();
    const { network } = await launchOnDebt(lender);
    network.disconnect();

    await recordPayment('30');

    await expectText('€50.00');
    await expectText('€30.00 of €80.00 paid back');
  });

  it('counts it once while its response is lost', async () => {
    const { lender } = await createLenderWith80EuroDebt();
    const { network } = await launchOnDebt(lender);
    const faults = ['lostResponse'];
    network.injectFaults(({ method }) =>
      method === 'GET' ? 'none' : (faults.pop() ?? 'serverError'),
    );

    await recordPayment('30');

    await expectText('You recorded a payment of €30.00 from Ana Ruiz');
    await expectText('€30.00 of €80.00 paid back');
  });

  it('marks the debt paid when the outstanding amount reaches 0', async () => {
    const { lender } = await createLenderWith80EuroDebt({ paidMinor: 3000 });
    await launchOnDebt(lender);

    await recordPayment('50');
    await pressButton('Yes, it’s paid');

    await expectText('Ana Ruiz paid back €50.00');
    await expectText('Paid');
  });

  it('refuses more than is owed', async () => {
    const { lender } = await createLenderWith80EuroDebt();
    await launchOnDebt(lender);

    await recordPayment('80.01');

    await expectText('That is more than the €80.00 still owed.');
  });

  it('can be corrected after another device has made it too large', async () => {
    const { lender, debt } = await createLenderWith80EuroDebt();
    await launchOnDebt(lender);
    await lender.callApi('POST', `/debts/${debt.id}/payments`, { amountMinor: 6000 });
    await recordPayment('30');

    await pressButton('1 change wasn’t saved');
    await pressButton('Correct it');
    await enterText('Amount', '10');
    await pressButton('Save');

    await expectText('Everything is sent');
    expect(await lender.listItems('/debts')).toMatchObject([{ outstandingMinor: 1000 }]);
  });
});

describe('a part claim that is confirmed offline', () => {
  async function confirmClaimOffline() {
    const { lender, debt } = await createLenderWith80EuroDebt();
    await claimPaid(debt, { amount: '30' });
    const { network } = await launchOnDebt(lender);
    network.disconnect();
    await pressButton('Confirm');
    await pressButton('Yes, it’s paid');
    return network;
  }

  it('is listed as a pending payment', async () => {
    await confirmClaimOffline();

    await expectText('€30.00');
    await expectText('Today · Not sent yet');
  });

  it('can be deleted as a payment before it is sent', async () => {
    const network = await confirmClaimOffline();
    await pressButton('Delete the payment of €30.00');
    await pressButton('Delete');

    network.reconnect();

    await expectText('You deleted a payment of €30.00 from Ana Ruiz');
  });

  it('is listed once after it is sent', async () => {
    const network = await confirmClaimOffline();

    network.reconnect();

    await screen.findByText(/^You recorded/);
    expect(screen.getAllByText('€30.00')).toHaveLength(1);
  });
});

describe('a part payment', () => {
  it('is deleted after confirmation', async () => {
    const { lender } = await createLenderWith80EuroDebt({ paidMinor: 3000 });
    await launchOnDebt(lender);

    await pressButton('Delete the payment of €30.00');
    await pressButton('Delete');

    await expectText('You deleted a payment of €30.00 from Ana Ruiz');
    await expectText('€80.00');
  });

  it('shows as progress in the debt’s row', async () => {
    const { lender } = await createLenderWith80EuroDebt({ paidMinor: 2000 });
    await launchApp(lender);

    await selectTab('Debts');

    expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  });

  it('makes the editor refuse an amount equal to the paid sum', async () => {
    const { lender } = await createLenderWith80EuroDebt({ paidMinor: 3000 });
    await launchOnDebt(lender);
    await pressButton('Edit debt');

    await enterText('Amount in EUR', '30');
    await pressButton('Save');

    await expectText('The amount must be more than what has been paid back.');
  });
});

describe('a part claim on Home', () => {
  async function launchWithPartClaim() {
    const { lender, debt } = await createLenderWith80EuroDebt();
    await claimPaid(debt, { amount: '30' });
    await launchApp(lender);
  }

  it('shows the claimed amount', async () => {
    await launchWithPartClaim();

    await expectText('Ana Ruiz says €30.00 is paid');
  });

  it('opens its debt', async () => {
    await launchWithPartClaim();

    await pressButton('Concert tickets');

    await expectText('History');
  });

  it('reduces the balance when it is confirmed', async () => {
    await launchWithPartClaim();

    await pressButton('Confirm');
    await pressButton('Yes, it’s paid');

    await expectBalance('€50.00');
  });

  it('is removed when it is confirmed', async () => {
    await launchWithPartClaim();

    await pressButton('Confirm');
    await pressButton('Yes, it’s paid');
    await screen.findByText('Owed to you');

    await expectNoText('Needs your attention');
  });
});
