import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { subscribeToLinks } from '../subscribeToLinks';

jest.mock('expo-linking');

it('reports the link that started the app', () => {
  const listener = jest.fn();
  getLinkingURL.mockReturnValueOnce('dueleaf://activity');

  subscribeToLinks(listener);

  expect(listener.mock.calls).toEqual([['dueleaf://activity']]);
});

it('clears a reported link', () => {
  getLinkingURL.mockReturnValueOnce('dueleaf://activity');

  subscribeToLinks(jest.fn());

  expect(clearInitialURL).toHaveBeenCalledTimes(1);
});

it('reports a link that arrives later', () => {
  const listener = jest.fn();
  subscribeToLinks(listener);
  const [, emitLink] = addEventListener.mock.lastCall;

  emitLink({ url: 'dueleaf://activity' });

  expect(listener.mock.calls).toEqual([['dueleaf://activity']]);
});
