import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../app';
import { createDevice } from '../device';

it.each([
  ['Continue with email', async () => null],
  ['Couldn’t open your data', () => Promise.reject(new Error('Injected'))],
])('keeps the splash screen until "%s" is rendered', async (text, readSession) => {
  let wasRendered;
  function hideSplashScreen() {
    wasRendered ??= screen.queryByText(text) !== null;
  }
  const device = await createDevice(null, { hideSplashScreen, sessionStorage: { readSession } });

  renderApp(device);

  await waitFor(() => expect(wasRendered).toBe(true));
});
