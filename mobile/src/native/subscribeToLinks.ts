import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

/**
 * expo-linking retains the latest URL until `clearInitialURL`, so a link opened before sign-in is
 * delivered when `listener` subscribes.
 */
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
