import { launchApp, openDebt, renderApp, restartApp } from '../app';
import { createDevice } from '../device';
import {
  enterText,
  expectBalance,
  expectNoText,
  expectText,
  pressButton,
  selectOption,
  selectTab,
} from '../interactions';
import { createLender } from '../server';

describe('starting without a connection', () => {
  beforeEach(async () => {
    const lender = await createLender();
    const jose = await lender.createDebtor({ name: 'José Díaz' });
    await lender.createDebt({ notes: 'Row 12' });
    await lender.createDebt({ debtorId: jose.id, title: 'Rent', startDate: '2027-04-01' });
    const device = await launchApp(lender);
    await expectText('Reminder emailed to Ana Ruiz');

    device.network.disconnect();
    await restartApp(device);
    await expectText('Offline · Showing saved data');
  });

  it('opens Home, signed in, with the balance', async () => {
    await expectBalance('€50.00');
  });

  it('lists the debtors', async () => {
    await selectTab('Debtors');

    await expectText('José Díaz');
  });

  it('filters the recent activity', async () => {
    await selectTab('Activity');

    await selectOption('Reminded');

    await expectText('Reminder emailed to Ana Ruiz');
    await expectNoText(/You added a debt/);
  });

  it('filters debts by status', async () => {
    await selectTab('Debts');

    await selectOption('Scheduled');

    await expectText('Rent');
    await expectNoText('Concert tickets');
  });

  it('searches debts by debtor, ignoring case and accents', async () => {
    await selectTab('Debts');

    await enterText('Search debtor or title', ' JOSE ');

    await expectText('Rent');
    await expectNoText('Concert tickets');
  });

  it('shows the detail of a debt that was never opened', async () => {
    await openDebt();

    await expectText('Row 12');
  });
});

describe('starting without stored data', () => {
  it('shows an error, and no balance of 0, when the server is unreachable', async () => {
    const device = await createDevice(await createLender());
    device.network.disconnect();

    renderApp(device);

    await expectText('Couldn’t load this');
    await expectNoText('€0.00');
  });
});

describe('starting with unreadable storage', () => {
  async function launchWithFailingRead() {
    const device = await createDevice(await createLender());
    jest.spyOn(device.services.stateStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
    renderApp(device);
  }

  it('explains the failure', async () => {
    await launchWithFailingRead();

    await expectText('Couldn’t open your data');
  });

  it('opens Home after a retry', async () => {
    await launchWithFailingRead();

    await pressButton('Try again');

    await expectText('No debts yet');
  });
});
