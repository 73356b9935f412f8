import { createServer } from 'node:http';

import { describe, expect, it } from 'vitest';

import { createSigningKey, startKeyServer } from './keyServer';
import { listenOnLoopback } from '../../../../test/loopbackServer';
import { createFacebookVerifier } from '../facebookVerifier';

const PROFILE = { name: 'Lena', email: 'lena@example.com' };
const EXPECTED_IDENTITY = {
  subject: 'subject-1',
  displayName: 'Lena',
  email: 'lena@example.com',
  isEmailVerified: false,
};
const publishedKey = await createSigningKey();

async function setUpVerifier({ status = 200, tokenData = {}, profile = PROFILE as object } = {}) {
  const data = { is_valid: true, app_id: 'our-app', user_id: 'subject-1', ...tokenData };
  const requestUrls: string[] = [];
  const graphHost = await listenOnLoopback(
    createServer(({ url }, response) => {
      requestUrls.push(url!);
      response
        .writeHead(status)
        .end(JSON.stringify(url!.startsWith('/debug_token') ? { data } : profile));
    }),
  );
  const endpoints = {
    graphUrl: `http://${graphHost}`,
    jwksUrl: (await startKeyServer(publishedKey.jwk)).url,
  };
  return { verifier: createFacebookVerifier('our-app', 'secret', endpoints), requestUrls };
}

describe('a classic access token', () => {
  const credentials = { accessToken: 'token-1' };

  it('gives an identity whose email is not verified', async () => {
    const { verifier } = await setUpVerifier();

    expect(await verifier.verifyIdentity(credentials)).toEqual(EXPECTED_IDENTITY);
  });

  it("is inspected with the app's credentials", async () => {
    const { verifier, requestUrls } = await setUpVerifier();

    await verifier.verifyIdentity(credentials);

    expect(requestUrls[0]).toBe('/debug_token?input_token=token-1&access_token=our-app%7Csecret');
  });

  it('is accepted without an email', async () => {
    const { verifier } = await setUpVerifier({ profile: { name: 'Lena' } });

    expect(await verifier.verifyIdentity(credentials)).toEqual({
      ...EXPECTED_IDENTITY,
      email: undefined,
    });
  });

  it.each([{ is_valid: false }, { app_id: 'other-app' }, { user_id: null }])(
    'is refused with %j',
    async (tokenData) => {
      const { verifier } = await setUpVerifier({ tokenData });

      expect(await verifier.verifyIdentity(credentials)).toBeNull();
    },
  );

  it('rejects when the Graph API is down', async () => {
    const { verifier } = await setUpVerifier({ status: 500 });

    await expect(verifier.verifyIdentity(credentials)).rejects.toThrow(
      'The Graph API returned status 500 for /debug_token',
    );
  });
});

describe('a Limited Login token', () => {
  async function verifyClaims(overrides = {}) {
    const { verifier } = await setUpVerifier();
    const claims = {
      ...PROFILE,
      iss: 'https://www.facebook.com',
      aud: 'our-app',
      nonce: 'nonce-1',
      ...overrides,
    };
    return verifier.verifyIdentity({
      idToken: await publishedKey.signToken(claims),
      nonce: 'nonce-1',
    });
  }

  it('gives an identity whose email is not verified', async () => {
    expect(await verifyClaims()).toEqual(EXPECTED_IDENTITY);
  });

  it.each([
    { nonce: 'other-nonce' },
    { nonce: null },
    { aud: 'other-app' },
    { iss: 'https://issuer.example' },
    { exp: 1 },
  ])('is refused with %j', async (claims) => {
    expect(await verifyClaims(claims)).toBeNull();
  });
});
