import { UnsecuredJWT } from 'jose';
import { afterEach, expect, it, vi } from 'vitest';

import { createSigningKey, startKeyServer } from './keyServer';
import { createGoogleVerifier } from '../googleVerifier';

const VALID_CLAIMS = { iss: 'https://accounts.google.com', aud: 'our-client' };
const publishedKey = await createSigningKey();

afterEach(() => vi.useRealTimers());

async function setUpVerifier() {
  const keyServer = await startKeyServer(publishedKey.jwk);
  const verifier = createGoogleVerifier(['our-client'], keyServer.url);
  async function verifyClaims(claims = {}, key = publishedKey) {
    return verifier.verifyIdentity({
      idToken: await key.signToken({ ...VALID_CLAIMS, ...claims }),
    });
  }
  return { keyServer, verifier, verifyClaims };
}

it.each(['https://accounts.google.com', 'accounts.google.com'])(
  'accepts a token issued by %s',
  async (iss) => {
    const { verifyClaims } = await setUpVerifier();

    expect(await verifyClaims({ iss, name: 'Lena', email: 'Lena@gmail.com' })).toEqual({
      subject: 'subject-1',
      displayName: 'Lena',
      email: 'lena@gmail.com',
      isEmailVerified: true,
    });
  },
);

it.each([
  [{ email: 'lena@example.com', email_verified: true, hd: 'example.com' }, true],
  [{ email: 'lena@example.com', email_verified: true }, false],
  [{ email: 'lena@example.com', email_verified: false, hd: 'example.com' }, false],
  [{}, false],
])('for the claims %j, sets isEmailVerified to %s', async (claims, isEmailVerified) => {
  const { verifyClaims } = await setUpVerifier();

  expect(await verifyClaims(claims)).toMatchObject({ isEmailVerified });
});

it.each([{ aud: 'other-client' }, { iss: 'https://issuer.example' }, { exp: 1 }])(
  'refuses a token with %j',
  async (claims) => {
    const { verifyClaims } = await setUpVerifier();

    expect(await verifyClaims(claims)).toBeNull();
  },
);

it('refuses a token that another key signed', async () => {
  const { verifyClaims } = await setUpVerifier();

  expect(await verifyClaims({}, await createSigningKey(publishedKey.jwk.kid))).toBeNull();
});

it.each([
  ['malformed', 'not-a-token'],
  [
    'unsigned',
    new UnsecuredJWT(VALID_CLAIMS).setSubject('subject-1').setExpirationTime('1h').encode(),
  ],
])('refuses a token that is %s', async (_description, idToken) => {
  const { verifier } = await setUpVerifier();

  expect(await verifier.verifyIdentity({ idToken })).toBeNull();
});

it('loads a rotated key', async () => {
  const { keyServer, verifyClaims } = await setUpVerifier();
  await verifyClaims();
  const rotatedKey = await createSigningKey();
  keyServer.state.keys = [rotatedKey.jwk];
  // jose reloads the keys at most every 30 seconds.
  vi.setSystemTime(Date.now() + 31_000);

  expect(await verifyClaims({}, rotatedKey)).toMatchObject({ subject: 'subject-1' });
});

it('rejects when the key server is down', async () => {
  const { keyServer, verifyClaims } = await setUpVerifier();
  keyServer.state.status = 503;

  await expect(verifyClaims()).rejects.toThrow('Expected 200 OK');
});
