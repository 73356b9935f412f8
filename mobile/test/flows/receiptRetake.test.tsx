import { screen, waitFor } from '@testing-library/react-native';

import { enterText, expectText, pressButton } from '../interactions';
import { launchOnScannedReceipt } from '../receipts';

/** Corrects the recognized total from 10.00 to 12.00, and opens the camera again. */
async function launchOnRetake() {
  const context = await launchOnScannedReceipt();
  await enterText('Total', '12');
  await pressButton('Receipt photo');
  await pressButton('Take another photo');
  return context;
}

function expectTotal(text) {
  return waitFor(() => expect(screen.getByLabelText('Total')).toHaveDisplayValue(text));
}

describe('taking another photo of a receipt', () => {
  it('returns to the split on Back', async () => {
    await launchOnRetake();

    await pressButton('Back');

    await expectTotal('12.00');
  });

  it('asks before a second Back discards the split', async () => {
    await launchOnRetake();
    await pressButton('Back');

    await pressButton('Back');

    await expectText('Discard your changes?');
  });

  it('reports a failure and keeps the split', async () => {
    const { network } = await launchOnRetake();
    network.injectFaults(({ url }) => (url === '/receipts' ? 'serverError' : 'none'));

    await pressButton('Take photo');

    await expectText(/Your earlier photo and figures are unchanged/);
    await expectTotal('12.00');
  });

  it.each([
    ['Use the new figures', '10.00'],
    ['Use only the photo', '12.00'],
  ])('has, after "%s", a total of %s', async (answer, expectedTotal) => {
    await launchOnRetake();
    await pressButton('Take photo');

    await pressButton(answer);

    await expectTotal(expectedTotal);
  });
});
