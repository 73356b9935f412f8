import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from '../app';
import { expectText, pressButton } from '../interactions';
import { createLender } from '../server';

const PRESS_EVENT = { nativeEvent: { pageX: 100, pageY: 700 } };

it('enters a calculator digit twice for a double tap', async () => {
  await launchApp(await createLender());
  await pressButton('Add debt');
  await pressButton(/calculator/i);
  const key = await screen.findByRole('button', { name: '7' });

  fireEvent.press(key, PRESS_EVENT);
  fireEvent.press(key, PRESS_EVENT);

  await expectText('€77.00');
});
