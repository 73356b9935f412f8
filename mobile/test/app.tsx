import { render, screen } from '@testing-library/react-native';

import { createDevice } from './device';
import { pressButton, selectTab } from './interactions';
import { createApp } from '../src/app/createApp';

export function renderApp(device) {
  const App = createApp(device.services);
  render(<App />);
}

export async function restartApp(device) {
  await screen.unmountAsync();
  renderApp(device);
}

/** Starts the app on a new device, and waits for Home, or for Welcome if there is no `lender`. */
export async function launchApp(lender?, serviceOverrides?) {
  const device = await createDevice(lender, serviceOverrides);
  renderApp(device);
  await screen.findByText(lender ? 'Owed to you' : 'Continue with email');
  return device;
}

export async function openDebt(title = 'Concert tickets') {
  await selectTab('Debts');
  await pressButton(title);
  await screen.findByText('History');
}

export async function launchOnDebt(lender, serviceOverrides?) {
  const device = await launchApp(lender, serviceOverrides);
  await openDebt();
  return device;
}

export async function launchOnSettings(lender, serviceOverrides?) {
  const device = await launchApp(lender, serviceOverrides);
  await selectTab('Settings');
  return device;
}

export async function openDebtor(name = 'Ana Ruiz') {
  await selectTab('Debtors');
  await pressButton(name);
  await screen.findByRole('button', { name: 'Edit debtor' });
}
