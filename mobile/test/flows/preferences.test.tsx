import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, launchOnSettings, renderApp, restartApp } from '../app';
import { createDevice } from '../device';
import { expectText, pressButton, selectOption, signIn } from '../interactions';
import { createLender } from '../server';

describe('the language', () => {
  it('follows the device at first', async () => {
    renderApp(await createDevice(null, { deviceRegion: { languageTag: 'es-MX' } }));

    expect(await screen.findByRole('radio', { name: 'Español', checked: true })).toBeOnTheScreen();
  });

  it('can be chosen on Welcome and survives a restart', async () => {
    const device = await launchApp();

    await selectOption('Deutsch');
    await restartApp(device);

    await expectText('Anmelden');
  });

  it('becomes the account’s language when it is chosen before signing in', async () => {
    const lender = await createLender({ locale: 'es-MX' });
    renderApp(await createDevice(null, { deviceRegion: { languageTag: 'es-MX' } }));

    await selectOption('English');
    await signIn(lender.email);

    await waitFor(async () => expect((await lender.callApi('GET', '/me')).locale).toBe('en-US'));
  });

  it('is offered for the reminders if the account has another', async () => {
    const lender = await createLender({ locale: 'de-DE' });
    await launchOnSettings(lender);
    await expectText(/^Your reminders are in German/);

    await pressButton('Send them in English');

    await waitFor(async () => expect((await lender.callApi('GET', '/me')).locale).toBe('en-US'));
  });

  it('changes the displayed texts when it is chosen in Settings', async () => {
    await launchOnSettings(await createLender());

    await selectOption('Deutsch');

    await expectText('Einstellungen');
  });

  it('becomes the account’s language when it is chosen in Settings', async () => {
    const lender = await createLender();
    await launchOnSettings(lender);

    await selectOption('Deutsch');

    await waitFor(async () => expect((await lender.callApi('GET', '/me')).locale).toBe('de-US'));
  });
});

describe('the appearance', () => {
  it('keeps the chosen theme and accent after a restart', async () => {
    const device = await launchOnSettings(await createLender());

    await selectOption('Dark');
    await selectOption('Violet');
    await restartApp(device);

    expect(await screen.findByRole('button', { name: 'Add debt' })).toHaveStyle({
      backgroundColor: '#C084FC',
    });
  });
});
