import type { IdentityProviders } from '../../../mobile/src/shared/services/IdentityProvider';

/** Both providers sign `subject` in at once, with tokens that only the dev server accepts. */
export function createFakeIdentityProviders(subject: string): IdentityProviders {
  return {
    google: { requestCredential: () => Promise.resolve({ idToken: `dev:${subject}` }) },
    facebook: { requestCredential: () => Promise.resolve({ accessToken: `dev:${subject}` }) },
  };
}
