/** Returns EXPO_PUBLIC_API_URL without trailing slashes, or undefined if it is unset or empty. */
export function readApiUrl(): string | undefined {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;

  return typeof apiUrl === 'string' && apiUrl !== '' ? apiUrl.replace(/\/+$/, '') : undefined;
}
