import { screen, waitFor } from '@testing-library/react-native';

import * as truncation from '../../src/shared/offline/cache/truncateRecords';
import { launchApp, restartApp } from '../app';
import { enterText, expectNoText, expectText, pressButton, selectTab } from '../interactions';
import { buildDebtFields, createLender } from '../server';

/** Holds about 8 of the 13 debts. */
const MAX_RECORDS_BYTES = 8000;

const { truncateRecords } = truncation;

/** Launches the app with an account whose paid debt and its debtor do not fit in storage. */
async function launchWithOmittedDebt() {
  const lender = await createLender({ plan: 'pro' });
  const jose = await lender.createDebtor({ name: 'José Díaz' });
  const omittedDebt = await lender.createDebt({ debtorId: jose.id, title: 'Rent' });
  await lender.callApi('POST', `/debts/${omittedDebt.id}/mark-paid`, {});
  const { id: debtorId } = await lender.createDebtor();
  const overdueFields = buildDebtFields({
    debtorId,
    loanDate: '2027-01-01',
    dueDate: '2027-02-01',
    remindersPaused: true,
  });
  for (let index = 0; index < 12; index += 1) {
    await lender.callApi('POST', '/debts', overdueFields);
  }

  const device = await launchApp(lender);
  await waitFor(() =>
    expect(device.services.stateStorage.values.get('persist:cache')).toContain('byDebtorId'),
  );
  return { ...device, omittedDebt };
}

async function searchOmittedDebt() {
  await selectTab('Debts');
  await enterText('Search debtor or title', 'Rent');
}

let device;

beforeEach(async () => {
  jest
    .spyOn(truncation, 'truncateRecords')
    .mockImplementation((records) => truncateRecords(records, MAX_RECORDS_BYTES));
  device = await launchWithOmittedDebt();
});

describe('starting with truncated records, while the rest is loading', () => {
  beforeEach(async () => {
    device.network.injectFaults(({ url }) => (url.startsWith('/changes') ? 'noResponse' : 'none'));
    await restartApp(device);
    await expectText('Owed to you');
  });

  it('shows a loading banner', async () => {
    await expectText('Loading older debts…');
  });

  it('shows no count of the debts that need attention', async () => {
    await expectText('Show all');
  });

  it('shows a loading state for a search without stored matches', async () => {
    await searchOmittedDebt();

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    await expectNoText('No results');
  });

  it('shows a loading state for a link to an omitted debt', async () => {
    device.openLink(`dueleaf://debts/${device.omittedDebt.id}`);

    await screen.findByRole('button', { name: 'Back' });
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });
});

describe('starting with truncated records, offline', () => {
  beforeEach(async () => {
    device.network.disconnect();
    await restartApp(device);
    await expectText('Offline · Newest debts only');
  });

  it('explains a debtor search without stored matches', async () => {
    await selectTab('Debtors');

    await enterText('Search debtors', 'José');

    await expectText('Not saved on this phone');
  });

  it('warns that the debtor picker is incomplete', async () => {
    await pressButton('Add debt');

    await pressButton(/^Who owes you/);

    await expectText('Some of your debtors haven’t loaded yet.');
  });

  it('completes a search after reconnecting', async () => {
    await searchOmittedDebt();
    await expectText('Not saved on this phone');

    device.network.reconnect();

    await expectText('José Díaz');
  });
});
