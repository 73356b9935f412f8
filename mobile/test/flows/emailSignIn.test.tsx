import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../app';
import { expectText, signIn, signOut, signUp } from '../interactions';
import { createLender, generateEmail } from '../server';

describe('signing in', () => {
  it('accepts an email with capitals and a trailing space', async () => {
    const { email } = await createLender();
    await launchApp();

    await signIn(`${email.toUpperCase()} `);

    await expectText('No debts yet');
  });

  it('explains a wrong password', async () => {
    const { email } = await createLender();
    await launchApp();

    await signIn(email, 'wrong password');

    await expectText('That email and password don’t match.');
  });

  it('keeps the email after a wrong password', async () => {
    const { email } = await createLender();
    await launchApp();

    await signIn(email, 'wrong password');
    await screen.findByRole('alert');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });
});

describe('signing up', () => {
  it('takes the currency, time zone and locale from the device', async () => {
    const deviceRegion = { regionCode: 'IN', currencyCode: 'INR', timeZone: 'Asia/Kolkata' };
    const { services } = await launchApp(null, { deviceRegion });

    await signUp(generateEmail());

    await expectText('No debts yet');
    expect((await services.sessionStorage.readSession()).user).toMatchObject({
      homeCurrency: 'INR',
      timeZone: 'Asia/Kolkata',
      locale: 'en-IN',
    });
  });

  it('explains an email that is already registered', async () => {
    const { email } = await createLender();
    await launchApp();

    await signUp(email);

    await expectText(/^An account with this email already exists/);
  });

  it('shows an error for a short password', async () => {
    await launchApp();

    await signUp(generateEmail(), 'short');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use 8 to 128 characters.');
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const lender = await createLender();
    await launchApp(lender);

    await signOut();

    await waitFor(() =>
      expect(lender.callApi('GET', '/me')).rejects.toMatchObject({ status: 401 }),
    );
  });
});
