import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

/** The library keeps the latest link until it is cleared, so a link can wait for a sign-in. */
export function subscribeToLinks(listener: (url: string) => void): () => void {
  function reportLink(url: string | null): void {
    if (url) {
      clearInitialURL();
      listener(url);
    }
  }

  reportLink(getLinkingURL());
  const subscription = addEventListener('url', ({ url }) => reportLink(url));
  return () => subscription.remove();
}
