import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';

import storedState from './fixtures/storedState.json';
import { createReleasedDevice } from './releasedDevice';
import { openDebt, renderApp, restartApp } from '../app';
import {
  expectBalance,
  expectNoText,
  expectText,
  pressButton,
  selectOption,
  selectTab,
} from '../interactions';
import { setClock } from '../server';

const BANNER_TEXT = 'Offline · 1 change wasn’t saved';
const DEBT_TITLES = [
  'Books',
  'Cinema',
  'Concert tickets',
  'Dinner',
  'Fuel',
  'Groceries',
  'Lunch',
  'Parking',
  'Rent',
  'Taxi',
];

async function launchOffline(serviceOverrides?) {
  await setClock('2027-03-01T12:00:00Z');
  const device = await createReleasedDevice(storedState, serviceOverrides);
  device.network.disconnect();
  renderApp(device);
  await expectText(BANNER_TEXT);
  return device;
}

/** Jest computes no layout, and a list without one renders only its first 10 rows. */
function renderAllRows() {
  const list = screen.UNSAFE_getAllByType(FlatList).at(-1).findByType(ScrollView);
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 400, height: 2000 } } });
  fireEvent(list, 'contentSizeChange', 400, 2000);
}

describe('the records and queued writes of the release, offline', () => {
  it('add up to the balance', async () => {
    await launchOffline();

    await expectBalance('€202.00');
  });

  it('survive a second start', async () => {
    await restartApp(await launchOffline());

    await expectBalance('€202.00');
  });

  it('show the recent activity', async () => {
    await launchOffline();

    await selectTab('Activity');

    await expectText('Reminder emailed to Ana Ruiz');
  });

  it('list the debtors', async () => {
    await launchOffline();

    await selectTab('Debtors');

    await expectText('Ana Ruiz');
    await expectText('Ben Okoro');
    await expectText('Maya Patel');
    await expectNoText('Dana Weber');
  });

  it.each([
    ['Active', ['Concert tickets', 'Fuel', 'Lunch', 'Rent', 'Taxi']],
    ['Paid', ['Books', 'Groceries']],
    ['Cancelled', ['Cinema']],
  ])('list the debts with the status %s', async (status, expectedTitles) => {
    await launchOffline();

    await selectTab('Debts');
    await selectOption(status);

    await waitFor(() =>
      expect(DEBT_TITLES.filter((title) => screen.queryByText(title))).toEqual(expectedTitles),
    );
  });

  it('list the payments of a debt', async () => {
    await launchOffline();

    await openDebt();

    await expectText('€12.00');
    await expectNoText('€5.00');
  });

  it('list the attachments of a debt', async () => {
    await launchOffline();

    await openDebt();

    await expectText('contract.pdf');
    await expectNoText('photo.jpg');
  });

  it('list the series', async () => {
    await launchOffline();

    await selectTab('Debts');
    await pressButton('Recurring debts');

    await expectText(/€55\.00/);
  });
});

describe('the unsent changes of the release', () => {
  it('are listed in order', async () => {
    await launchOffline();

    await pressButton(BANNER_TEXT);
    await expectText('Add debt · Dinner');
    renderAllRows();

    await expectText('Change settings');
    const discardButtons = screen.getAllByLabelText(/^Discard: /);
    expect(discardButtons.map((button) => button.props.accessibilityLabel)).toEqual([
      'Discard: Add debt, Omar Haddad',
      'Discard: Add debtor, Maya Patel',
      'Discard: Edit debtor, Ben Okoro',
      'Discard: Delete debtor, Dana Weber',
      'Discard: Add debt, Maya Patel',
      'Discard: Edit debt, Ana Ruiz',
      'Discard: Mark paid, Ana Ruiz',
      'Discard: Confirm payment, Ana Ruiz',
      'Discard: Reject claim, Ana Ruiz',
      'Discard: Cancel debt, Ana Ruiz',
      'Discard: Mark as resolved, Ana Ruiz',
      'Discard: Delete debt, Ana Ruiz',
      'Discard: Record payment, Ana Ruiz',
      'Discard: Delete payment, Ana Ruiz',
      'Discard: Split receipt, Ben Okoro',
      'Discard: Attach file, Ana Ruiz',
      'Discard: Remove file, Ana Ruiz',
      'Discard: Edit recurring debt, Ana Ruiz',
      'Discard: Change settings, Lena Fischer',
    ]);
  });

  it('show the reason of the refusal', async () => {
    await launchOffline();

    await pressButton(BANNER_TEXT);

    await expectText(/deleted on another device/);
  });

  it('reopen the refused write with its input', async () => {
    await launchOffline();

    await pressButton(BANNER_TEXT);
    await pressButton('Correct it');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('12.45');
  });
});

describe('the preferences of the release', () => {
  it('keep the dark theme and the violet accent', async () => {
    await launchOffline();

    expect(await screen.findByRole('button', { name: 'Add debt' })).toHaveStyle({
      backgroundColor: '#C084FC',
    });
  });

  it('keep English on a German device', async () => {
    await launchOffline({ deviceRegion: { languageTag: 'de-DE' } });

    await expectText('Owed to you');
  });

  it('keep the app lock', async () => {
    await launchOffline();

    await selectTab('Settings');

    expect(await screen.findByRole('switch', { name: 'App lock' })).toBeChecked();
  });
});
