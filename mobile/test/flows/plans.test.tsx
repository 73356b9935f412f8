import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createServerBilling } from '../../src/native/createServerBilling';
import { launchApp } from '../app';
import { addCleanup } from '../cleanups';
import { expectText, fillNewDebt, pressButton, selectOption, selectTab } from '../interactions';
import { callServer, createLender } from '../server';

async function setPurchaseOutcome(outcome) {
  await callServer('POST', '/dev/billing', { outcome });
  addCleanup(() => callServer('POST', '/dev/billing', { outcome: 'purchased' }));
}

async function launchOnPaywall(serviceOverrides?) {
  const lender = await createLender();
  const { network } = await launchApp(lender, serviceOverrides);
  await selectTab('Settings');
  await pressButton('Upgrade to PRO');
  return { lender, network };
}

describe('the paywall', () => {
  it('returns to the unfinished form, with the chosen feature on, after a purchase', async () => {
    const lender = await createLender();
    await lender.createDebtor();
    await launchApp(lender);
    await fillNewDebt({ title: 'Rent' });
    await selectOption('Monthly');

    await pressButton('Buy PRO');

    expect(await screen.findByRole('radio', { name: 'Monthly', checked: true })).toBeOnTheScreen();
    expect(screen.getByLabelText('What is it for?')).toHaveDisplayValue('Rent');
  });

  it('shows the price and period of the offer', async () => {
    await launchOnPaywall();

    await expectText('€2.99 a month');
  });

  it('opens an email to the operator when there is no offer', async () => {
    await launchOnPaywall({ createBilling: createServerBilling });

    await pressButton('Ask for PRO');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      expect.stringContaining('mailto:support@dueleaf.example?subject=Dueleaf%20PRO'),
    );
  });

  it('completes a purchase whose response was lost', async () => {
    const { network } = await launchOnPaywall();
    network.injectFaults(({ url }) => (url === '/billing/purchases' ? 'lostResponse' : 'none'));

    await pressButton('Buy PRO');

    await expectText('Welcome to PRO.');
  });

  it('shows the server’s plan when the connection returns after a purchase', async () => {
    const { lender, network } = await launchOnPaywall();
    network.injectFaults(({ url }) => (url === '/me' ? 'droppedRequest' : 'none'));
    await pressButton('Buy PRO');
    await expectText(/^The connection was lost/);
    await lender.setPlan('pro');

    network.reconnect();

    await expectText('Your account has PRO.');
  });

  it('reports a failed purchase', async () => {
    await setPurchaseOutcome('failed');
    await launchOnPaywall();

    await pressButton('Buy PRO');

    await expectText('That didn’t go through. Please try again.');
  });

  it('stays open without an error when the purchase is cancelled', async () => {
    await setPurchaseOutcome('cancelled');
    await launchOnPaywall();

    await pressButton('Buy PRO');

    await screen.findByRole('button', { name: 'Buy PRO', disabled: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows a message when no purchase can be restored', async () => {
    await launchOnPaywall();

    await pressButton('Restore purchase');

    await expectText('We found no PRO purchase for this account.');
  });

  it('restores a plan that the server has granted', async () => {
    const { lender } = await launchOnPaywall();
    await lender.setPlan('pro');

    await pressButton('Restore purchase');

    await expectText('Welcome to PRO.');
  });
});
