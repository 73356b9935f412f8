import { screen, waitFor } from '@testing-library/react-native';

import * as debtAmounts from '../../src/features/debts/model/debtAmounts';
import { launchApp } from '../app';
import { expectText, selectTab } from '../interactions';
import { buildDebtFields, createLender } from '../server';

async function launchOnDebts(debtCount) {
  const lender = await createLender({ plan: 'pro' });
  const { id: debtorId } = await lender.createDebtor();
  for (let index = 0; index < debtCount; index += 1) {
    await lender.callApi('POST', '/debts', buildDebtFields({ debtorId, remindersPaused: true }));
  }
  const device = await launchApp(lender);
  await selectTab('Debts');
  await expectText('Due Jun 1');
  return device;
}

describe('the list of debts', () => {
  it('mounts only some of 600 rows', async () => {
    await launchOnDebts(600);

    expect(screen.getAllByText('Due Jun 1').length).toBeLessThan(50);
  });

  it('renders no row again after a poll without changes', async () => {
    // Each render of a row calls this function once.
    const renderSpy = jest.spyOn(debtAmounts, 'getDisplayedAmountMinor');
    const { network, services } = await launchOnDebts(5);
    const renderCount = renderSpy.mock.calls.length;
    const showSnapshot = jest.spyOn(services.homeWidget, 'showSnapshot').mockClear();

    network.reconnect();
    await waitFor(() => expect(showSnapshot).toHaveBeenCalled());

    expect(renderCount).toBeGreaterThan(0);
    expect(renderSpy).toHaveBeenCalledTimes(renderCount);
  });
});
