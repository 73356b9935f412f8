import { createIdTokenVerifier } from './idTokenVerifier';
import { parseProviderProfile } from './parseProviderProfile';
import type { GoogleVerifier } from '../../services';

const JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export function createGoogleVerifier(clientIds: string[], jwksUrl = JWKS_URL): GoogleVerifier {
  const verifyIdToken = createIdTokenVerifier({ jwksUrl, issuer: ISSUERS, audience: clientIds });

  return {
    async verifyIdentity({ idToken }) {
      const claims = await verifyIdToken(idToken);
      if (!claims?.sub) {
        return null;
      }
      const profile = parseProviderProfile(claims);
      // Google is authoritative only for the mailboxes that it hosts. Any other address may have
      // changed its owner since Google verified it.
      const isGmail = profile.email?.endsWith('@gmail.com') ?? false;
      const isWorkspace = claims.email_verified === true && typeof claims.hd === 'string';
      return { ...profile, subject: claims.sub, isEmailVerified: isGmail || isWorkspace };
    },
  };
}
