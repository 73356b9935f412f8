import { expect, it } from 'vitest';

import { getNetworkUrl } from '../serverUrls';

const INTERFACES = {
  lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
  wlan0: [{ address: '192.0.2.7', family: 'IPv4', internal: false }],
};

it.each([
  ['127.0.0.1', 'http://127.0.0.1:3000'],
  ['192.0.2.9', 'http://192.0.2.9:3000'],
  ['0.0.0.0', 'http://192.0.2.7:3000'],
  ['::1', 'http://[::1]:3000'],
])('links to a server on %s as %s', (address, expected) => {
  expect(getNetworkUrl({ address, port: 3000 }, INTERFACES)).toBe(expected);
});
