import { expect, it } from 'vitest';

import { createTestServer } from '../../../../test/createTestServer';
import { signIn } from '../../../../test/factories';
import { setUpLender } from '../../../../test/fixtures';

/** The fake gives this identity the verified email lena@example.com. */
const GOOGLE_REQUEST = { idToken: 'dev:lena' };

function createVerifier(isEmailVerified: boolean) {
  return {
    verifyIdentity: async () => ({ subject: 'lena', email: 'lena@example.com', isEmailVerified }),
  };
}

it("creates an account from the provider's identity and the device's profile", async () => {
  const server = await createTestServer();

  const response = await server.post('/auth/google', { ...GOOGLE_REQUEST, timeZone: 'Asia/Tokyo' });

  expect(response.body.user).toMatchObject({
    displayName: 'Lena',
    email: 'lena@example.com',
    emailVerified: true,
    hasPassword: false,
    timeZone: 'Asia/Tokyo',
  });
});

it('does not store an email that the provider has not verified', async () => {
  const server = await createTestServer({ services: { googleVerifier: createVerifier(false) } });

  const response = await server.post('/auth/google', GOOGLE_REQUEST);

  expect(response.body.user.email).toBeNull();
});

it('gives concurrent first sign-ins one account', async () => {
  const server = await createTestServer();

  const lenders = await Promise.all(
    Array.from({ length: 5 }, () => signIn(server, '/auth/facebook', { accessToken: 'dev:lena' })),
  );

  expect(new Set(lenders.map((lender) => lender.id)).size).toBe(1);
});

it('creates separate accounts for the same subject at two providers', async () => {
  const server = await createTestServer();
  const googleLender = await signIn(server, '/auth/google', GOOGLE_REQUEST);

  const facebookLender = await signIn(server, '/auth/facebook', {
    idToken: 'dev:lena',
    nonce: 'nonce',
  });

  expect(facebookLender.id).not.toBe(googleLender.id);
});

it('links an account whose email both it and the provider have verified', async () => {
  const { server, lender } = await setUpLender({
    lender: { email: 'lena@example.com', isEmailVerified: true },
  });

  const response = await server.post('/auth/google', GOOGLE_REQUEST);

  expect(response.body.user.id).toBe(lender.id);
});

it.each([
  ['the account', false, true],
  ['the provider', true, false],
])(
  'refuses to link when %s has not verified the email',
  async (_side, isEmailVerified, isVerifiedByProvider) => {
    const { server } = await setUpLender({
      services: { googleVerifier: createVerifier(isVerifiedByProvider) },
      lender: { email: 'lena@example.com', isEmailVerified },
    });

    const response = await server.post('/auth/google', GOOGLE_REQUEST);

    expect(response).toMatchObject({ status: 409, body: { code: 'account_exists' } });
  },
);

it.each([
  ['is not configured', null, 400, 'provider_unavailable'],
  ['refuses the token', { verifyIdentity: async () => null }, 401, 'invalid_provider_token'],
  [
    'is down',
    { verifyIdentity: () => Promise.reject(new Error('timeout')) },
    503,
    'service_unavailable',
  ],
])('reports a provider that %s', async (_description, googleVerifier, status, code) => {
  const server = await createTestServer({ services: { googleVerifier } });

  expect(await server.post('/auth/google', GOOGLE_REQUEST)).toMatchObject({
    status,
    body: { code },
  });
});

it("requires a nonce with Facebook's OpenID Connect token", async () => {
  const server = await createTestServer();

  expect((await server.post('/auth/facebook', { idToken: 'dev:lena' })).status).toBe(400);
});

it('gives a new account the default plan', async () => {
  const server = await createTestServer({ services: { defaultPlan: 'pro' } });

  const response = await server.post('/auth/facebook', { accessToken: 'dev:lena' });

  expect(response.body.user.plan).toBe('pro');
});
