import { readApiUrl } from '../readApiUrl';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it.each([
  ['https://dueleaf.example/', 'https://dueleaf.example'],
  ['', undefined],
])('reads %p as %p', (value, expectedUrl) => {
  process.env.EXPO_PUBLIC_API_URL = value;

  expect(readApiUrl()).toBe(expectedUrl);
});
