import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';

import { exportJWK, generateKeyPair, SignJWT } from 'jose';

import { listenOnLoopback } from '../../../../test/loopbackServer';

export async function createSigningKey(kid: string = randomUUID()) {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  return {
    jwk: { ...(await exportJWK(publicKey)), kid },
    signToken: (claims: object) =>
      new SignJWT({ sub: 'subject-1', exp: Date.now() / 1000 + 3600, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid })
        .sign(privateKey),
  };
}

/** Serves a JSON Web Key Set on loopback. A test can change `state` at any time. */
export async function startKeyServer(jwk: object) {
  const state = { status: 200, keys: [jwk] };
  const host = await listenOnLoopback(
    createServer((_request, response) =>
      response.writeHead(state.status).end(JSON.stringify({ keys: state.keys })),
    ),
  );
  return { url: `http://${host}/keys`, state };
}
