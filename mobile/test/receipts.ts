import { screen } from '@testing-library/react-native';

import { launchApp } from './app';
import { pressButton, toggleCheckbox } from './interactions';
import { createLender } from './server';

export const DEBTOR_NAMES = ['Ana Ruiz', 'Ben Okoro', 'Cleo Park'];

export async function launchOnCapture(serviceOverrides?) {
  const lender = await createLender();
  for (const name of DEBTOR_NAMES) {
    await lender.createDebtor({ name });
  }
  const device = await launchApp(lender, serviceOverrides);
  await pressButton('Scan receipt');
  return { lender, ...device };
}

/** The test server recognizes "Flat white" for 4.00 and "Club sandwich" for 6.00, 10.00 in total. */
export async function launchOnScannedReceipt() {
  const context = await launchOnCapture();
  await pressButton('Take photo');
  await screen.findByText('Flat white');
  return context;
}

export async function addParticipants(names) {
  await pressButton('Add people');
  for (const name of names) {
    await toggleCheckbox(name);
  }
  await pressButton('Done');
}

/** Waits for the review, and returns the amounts of its drafts in order. */
export async function getDraftAmounts() {
  await screen.findByRole('button', { name: /^Save \d debt/ });
  return screen.getAllByText(/^€/).map((element) => element.props.children);
}
