/** Treats the address `/#activity` as the link `dueleaf://activity`. */
export function subscribeToHashLinks(listener: (url: string) => void): () => void {
  function reportLink(): void {
    const path = location.hash.slice(1);
    if (path) {
      history.replaceState(null, '', location.pathname);
      listener(`dueleaf://${path}`);
    }
  }

  reportLink();
  addEventListener('hashchange', reportLink);
  return () => removeEventListener('hashchange', reportLink);
}
