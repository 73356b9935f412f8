import { renderApp } from '../app';
import { createDevice } from '../device';
import { expectItems, expectText, pressButton, signIn } from '../interactions';
import { buildDebtorCreation, startTestRuntime } from '../runtime';
import { createLender } from '../server';

it('sends the unsent changes after signing in again', async () => {
  const lender = await createLender();
  const device = await createDevice(lender);
  device.network.disconnect();
  const runtime = await startTestRuntime(device);
  runtime.enqueue(buildDebtorCreation({ name: 'Ben Okafor' }));
  await runtime.stop();
  device.network.reconnect();
  jest
    .spyOn(device.services.sessionStorage, 'readSession')
    .mockRejectedValueOnce(new Error('Injected'));
  renderApp(device);

  await pressButton('Sign in again');
  await expectText('Continue with email');
  await signIn(lender.email);

  await expectItems(lender, '/debtors', [{ name: 'Ben Okafor' }]);
});
