import { screen } from '@testing-library/react-native';

import { launchApp } from '../app';
import { enterText, pressButton } from '../interactions';
import { createLender } from '../server';

async function launchOnCalculator(amountText = '') {
  await launchApp(await createLender());
  await pressButton('Add debt');
  await enterText('Amount', amountText);
  await pressButton('Calculator');
}

async function pressKeys(keys) {
  for (const key of keys) {
    await pressButton(key);
  }
}

describe('the calculator', () => {
  it('inserts its result into the amount field', async () => {
    await launchOnCalculator();

    await pressKeys('100÷3');
    await pressButton('Use this amount');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('33.33');
  });

  it('starts from the amount in the field', async () => {
    await launchOnCalculator('12,50');

    await pressKeys('×3');
    await pressButton('Use this amount');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('37.50');
  });

  it('cannot insert the result of a division by zero', async () => {
    await launchOnCalculator();

    await pressKeys('5÷0');

    expect(await screen.findByRole('button', { name: 'Use this amount' })).toBeDisabled();
  });
});
