import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { PASSWORD } from './server';

async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** The name "Save" also matches the debt editor's longer labels, such as "Save and email Ana". */
export function pressButton(name) {
  return pressByRole('button', name === 'Save' ? /^Save( and .+)?$/ : name);
}

export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function selectTab(name) {
  fireEvent.press(await screen.findByTestId(`tab-${name}`));
}

export function selectOption(name) {
  return pressByRole('radio', name);
}

export function toggleCheckbox(name) {
  return pressByRole('checkbox', name);
}

export async function setSwitch(name, isOn) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', isOn);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function selectDate(label, date) {
  await pressButton(new RegExp(`^${label}:`));
  await enterText('Date picker', date);
}

/** Opens the editor from the current screen and fills in the required fields. */
export async function fillNewDebt({ amount = '50', debtor = 'Ana Ruiz', title = 'Dinner' } = {}) {
  await pressButton('Add debt');
  await enterText('Amount', amount);
  await pressButton(/^Who owes you/);
  await selectOption(debtor);
  await enterText('What is it for?', title);
}

export async function signUp(email, password = PASSWORD) {
  await pressButton('Continue with email');
  await enterText('Your name', 'Lena Lender');
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Create account');
}

export async function signIn(email, password = PASSWORD) {
  await pressButton('Sign in');
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

export async function signOut() {
  await selectTab('Settings');
  await pressButton('Sign out');
  await expectText('Continue with email');
}

export async function expectText(text) {
  await waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

export async function expectNoText(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function expectBalance(text) {
  await waitFor(() =>
    expect(within(screen.getByTestId('balance')).getAllByText(text)[0]).toBeOnTheScreen(),
  );
}

/** Waits until the server's list at `url` matches `expectedItems`. */
export async function expectItems(lender, url, expectedItems) {
  await waitFor(async () => expect(await lender.listItems(url)).toMatchObject(expectedItems));
}
