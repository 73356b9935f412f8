import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createFakeIdentityProviders } from '../../../dev/mobile/fakes/createFakeIdentityProviders';
import { launchApp } from '../app';
import { expectNoText, expectText, pressButton } from '../interactions';
import { createLender } from '../server';

function launchWithGoogle(requestCredential) {
  return launchApp(null, { identityProviders: { google: { requestCredential } } });
}

describe('signing in with a provider', () => {
  it.each(['Google', 'Facebook'])('opens an empty Home for a new %s identity', async (name) => {
    await launchApp(null, { identityProviders: createFakeIdentityProviders(randomUUID()) });

    await pressButton(`Continue with ${name}`);

    await expectText('No debts yet');
  });

  it('is not offered for a provider that the build lacks', async () => {
    await launchWithGoogle(jest.fn());

    await expectText('Continue with Google');
    await expectNoText('Continue with Facebook');
  });

  it('shows no error when the user cancels', async () => {
    await launchWithGoogle(async () => null);

    await pressButton('Continue with Google');

    await screen.findByRole('button', { name: 'Continue with Google', disabled: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a failure of the provider', async () => {
    await launchWithGoogle(() => Promise.reject(new Error('Play services unavailable')));

    await pressButton('Continue with Google');

    await expectText(/^That sign-in didn’t work/);
  });

  it('says how to sign in when an unverified account has the same email', async () => {
    const { email } = await createLender();
    await launchApp(null, { identityProviders: createFakeIdentityProviders(email.split('@')[0]) });

    await pressButton('Continue with Google');

    await expectText(/^This email already has a Dueleaf account/);
  });
});

it('shows the colour logo on Google’s button', async () => {
  await launchApp();

  const button = await screen.findByRole('button', { name: 'Continue with Google' });

  expect(button).toContainElement(screen.getByTestId('google-logo'));
});
