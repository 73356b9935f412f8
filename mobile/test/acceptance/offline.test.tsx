import { launchApp } from '../app';
import { expectNoText, expectText, fillNewDebt, pressButton } from '../interactions';
import { createLender } from '../server';

describe('check 10: a debt created offline', () => {
  async function createDebtOffline() {
    const lender = await createLender();
    await lender.createDebtor();
    const { network } = await launchApp(lender);
    network.disconnect();
    await fillNewDebt();
    await pressButton('Save');
    await expectText('Not sent yet');
    return { lender, network };
  }

  it('is queued under the offline banner', async () => {
    const { lender } = await createDebtOffline();

    await expectText('Offline · 1 change waiting');
    expect(await lender.listItems('/debts')).toEqual([]);
  });

  it('syncs after reconnecting and appears in the audit trail', async () => {
    const { network } = await createDebtOffline();

    network.reconnect();

    await expectText('You added a debt of €50.00 for Ana Ruiz');
    await expectNoText(/Offline|Not sent yet/);
  });
});
