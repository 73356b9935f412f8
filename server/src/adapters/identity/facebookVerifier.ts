import { createHmac } from 'node:crypto';

import { z } from 'zod';

import { createIdTokenVerifier } from './idTokenVerifier';
import { parseProviderProfile } from './parseProviderProfile';
import type { FacebookVerifier, ProviderIdentity } from '../../services';

const ENDPOINTS = {
  graphUrl: 'https://graph.facebook.com',
  jwksUrl: 'https://limited.facebook.com/.well-known/oauth/openid/jwks/',
};
const ISSUERS = ['https://www.facebook.com', 'https://limited.facebook.com'];
const TIMEOUT_MS = 5000;

const graphResponseSchema = z.record(z.string(), z.unknown());

/** Facebook does not state that an email is verified. */
function createIdentity(subject: string, fields: Record<string, unknown>): ProviderIdentity {
  return { ...parseProviderProfile(fields), subject, isEmailVerified: false };
}

export function createFacebookVerifier(
  appId: string,
  appSecret: string,
  { graphUrl, jwksUrl } = ENDPOINTS,
): FacebookVerifier {
  const verifyIdToken = createIdTokenVerifier({ jwksUrl, issuer: ISSUERS, audience: [appId] });
  const validTokenSchema = z.object({
    is_valid: z.literal(true),
    app_id: z.literal(appId),
    user_id: z.string().min(1),
  });

  async function fetchGraph(
    path: string,
    query: Record<string, string>,
  ): Promise<Record<string, unknown>> {
    const url = `${graphUrl}${path}?${new URLSearchParams(query).toString()}`;
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    // The Graph API refuses a token with status 400 and a body that lacks the requested fields.
    if (!response.ok && response.status !== 400) {
      throw new Error(`The Graph API returned status ${response.status} for ${path}`);
    }
    return graphResponseSchema.parse(await response.json());
  }

  async function verifyAccessToken(accessToken: string): Promise<ProviderIdentity | null> {
    const { data } = await fetchGraph('/debug_token', {
      input_token: accessToken,
      access_token: `${appId}|${appSecret}`,
    });
    const token = validTokenSchema.safeParse(data).data;
    if (!token) {
      return null;
    }
    const profile = await fetchGraph('/me', {
      fields: 'name,email',
      access_token: accessToken,
      appsecret_proof: createHmac('sha256', appSecret).update(accessToken).digest('hex'),
    });
    return createIdentity(token.user_id, profile);
  }

  return {
    async verifyIdentity(credentials) {
      if ('accessToken' in credentials) {
        return verifyAccessToken(credentials.accessToken);
      }
      const claims = await verifyIdToken(credentials.idToken);
      return claims?.sub && claims.nonce === credentials.nonce
        ? createIdentity(claims.sub, claims)
        : null;
    },
  };
}
