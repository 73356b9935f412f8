import { screen, waitFor } from '@testing-library/react-native';

import { createFakeCamera } from '../fakes/camera';
import {
  enterText,
  expectNoText,
  expectText,
  pressButton,
  selectOption,
  setSwitch,
  toggleCheckbox,
} from '../interactions';
import {
  addParticipants,
  getDraftAmounts,
  launchOnCapture,
  launchOnScannedReceipt,
} from '../receipts';

async function launchOnReview() {
  const context = await launchOnScannedReceipt();
  await addParticipants(['Ana Ruiz', 'Ben Okoro']);
  await pressButton('Review debts');
  return context;
}

async function createFourOpenDebts(lender) {
  for (let count = 0; count < 4; count += 1) {
    await lender.createDebt({ amountMinor: 1 });
  }
}

function expectReceiptDebts(lender, amounts) {
  return waitFor(async () => {
    const { debts, attachments } = await lender.callApi('GET', '/changes');
    const debtsWithImage = debts.filter((debt) =>
      attachments.some(({ debtId }) => debtId === debt.id),
    );
    expect(debtsWithImage.map((debt) => debt.amountMinor).sort()).toEqual(amounts);
  });
}

describe('capturing a receipt', () => {
  it.each(['denied', 'blocked'])('offers a photo when the camera is %s', async (answer) => {
    await launchOnCapture({ camera: createFakeCamera({ answer }) });
    await expectText('No access to the camera');

    await pressButton('Choose photo');

    await expectText('Flat white');
  });

  it('is disabled offline, with the reason', async () => {
    const { network } = await launchOnCapture();

    network.disconnect();

    await expectText('Scanning needs a connection');
    await expectNoText('Take photo');
  });

  it('returns to the camera when the scan is cancelled', async () => {
    const { network } = await launchOnCapture();
    network.injectFaults(({ url }) => (url === '/receipts' ? 'noResponse' : 'none'));
    await pressButton('Take photo');

    await pressButton('Cancel');

    expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
  });

  it('keeps the image for manual entry when the scan fails', async () => {
    const { lender, network } = await launchOnCapture();
    network.injectFaults(({ url }) => (url === '/receipts' ? 'serverError' : 'none'));
    await pressButton('Take photo');
    await expectText(/enter the total by hand/);
    network.reconnect();

    await enterText('Total', '42');
    await addParticipants(['Ana Ruiz']);
    await pressButton('Review debts');
    await pressButton('Save 1 debt');

    await expectReceiptDebts(lender, [4200]);
  });
});

describe('splitting a receipt', () => {
  it('gives "Me" a share but no draft', async () => {
    await launchOnScannedReceipt();
    await toggleCheckbox('Me');
    await addParticipants(['Ana Ruiz', 'Ben Okoro']);

    await pressButton('Review debts');

    expect(await getDraftAmounts()).toEqual(['€3.34', '€3.33']);
  });

  async function launchWithAssignedItems() {
    await launchOnScannedReceipt();
    await addParticipants(['Ana Ruiz', 'Ben Okoro']);
    await selectOption('By item');
    await toggleCheckbox('Flat white for Ana Ruiz');
    await toggleCheckbox('Club sandwich for Ben Okoro');
  }

  it('shares a typed tip in proportion to the items', async () => {
    await launchWithAssignedItems();
    await pressButton('Tip on top');
    await enterText('Amount', '1');
    await pressButton('Save');

    await pressButton('Review debts');

    expect(await getDraftAmounts()).toEqual(['€4.40', '€6.60']);
  });

  it('keeps the choice to share a difference after an edit', async () => {
    await launchWithAssignedItems();
    await enterText('Total', '11');
    await setSwitch('Share the unexplained €1.00', true);
    await enterText('Total', '12');

    await pressButton('Review debts');

    expect(await getDraftAmounts()).toEqual(['€4.80', '€7.20']);
  });

  async function reviewWithUnassignedItem() {
    await launchOnScannedReceipt();
    await addParticipants(['Ana Ruiz']);
    await selectOption('By item');
    await toggleCheckbox('Flat white for Ana Ruiz');
    await pressButton('Review debts');
  }

  it('warns when the assigned sum differs from the total', async () => {
    await reviewWithUnassignedItem();

    await expectText('The shares add up to €4.00, but the total is €10.00.');
  });

  it('drafts only the assigned sum after the warning is confirmed', async () => {
    await reviewWithUnassignedItem();

    await pressButton('Continue anyway');

    expect(await getDraftAmounts()).toEqual(['€4.00']);
  });

  it('adds a discount item', async () => {
    await launchOnScannedReceipt();

    await pressButton('Add item');
    await enterText('Name', 'Coupon');
    await enterText('Amount', '1,50');
    await toggleCheckbox('Discount');
    await pressButton('Save');

    await expectText('-€1.50');
  });

  it('removes an item', async () => {
    await launchOnScannedReceipt();

    await pressButton('Flat white');
    await pressButton('Remove item');

    await expectText('Club sandwich');
    await expectNoText('Flat white');
  });

  it('adds a debtor created in the picker as a participant', async () => {
    await launchOnScannedReceipt();

    await pressButton('Add people');
    await pressButton('New debtor');
    await enterText('Name', 'Dev Shah');
    await pressButton('Save');

    expect(await screen.findByLabelText('Dev Shah · €10.00')).toBeOnTheScreen();
  });
});

describe('reviewing the drafts', () => {
  it('saves an edited draft with the others, each with the image', async () => {
    const { lender } = await launchOnReview();
    await pressButton('Ben Okoro');
    await enterText('Amount in EUR', '7');
    await pressButton('Done');

    await pressButton('Save 2 debts');
    await pressButton('Continue anyway');

    await expectReceiptDebts(lender, [500, 700]);
  });

  it('keeps the drafts through the paywall when they exceed the free plan', async () => {
    const { lender, network } = await launchOnReview();
    await createFourOpenDebts(lender);
    network.reconnect();
    await screen.findAllByText('€0.04', { includeHiddenElements: true });

    await pressButton('Save 2 debts');
    await pressButton('Buy PRO');
    await pressButton('Save 2 debts');

    await expectReceiptDebts(lender, [500, 500]);
  });

  it('reopens drafts that the server has refused', async () => {
    const { lender } = await launchOnReview();
    await createFourOpenDebts(lender);

    await pressButton('Save 2 debts');
    await pressButton('1 change wasn’t saved');
    await pressButton('Correct it');

    expect(await getDraftAmounts()).toEqual(['€5.00', '€5.00']);
  });
});
