import { validateApiUrl } from '../validateApiUrl';

it.each(['https://dueleaf.example', 'https://dueleaf.example/', 'https://dueleaf.example:8443'])(
  'accepts %s',
  (apiUrl) => {
    expect(() => validateApiUrl({ EXPO_PUBLIC_API_URL: apiUrl })).not.toThrow();
  },
);

it.each([
  undefined,
  '',
  'dueleaf.example',
  'http://dueleaf.example',
  'https://dueleaf.example/api',
  'https://dueleaf.example:port',
])('rejects %p', (apiUrl) => {
  expect(() => validateApiUrl({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
    'Set EXPO_PUBLIC_API_URL in mobile/.env',
  );
});
