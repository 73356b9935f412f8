import { createServer } from 'node:net';

import { expect, it } from 'vitest';

import { startProcess } from '../../test/childProcess';
import { testDatabaseUrl } from '../../test/createTestServer';
import { buildSignUpRequest } from '../../test/factories';
import { listenOnLoopback } from '../../test/loopbackServer';

/** Returns the `host:port` of a server that closes every connection. */
function startClosingServer() {
  return listenOnLoopback(createServer((socket) => socket.destroy()));
}

async function startProductionServer(overrides: object = {}) {
  return startProcess('server/src/main.ts', {
    DATABASE_URL: testDatabaseUrl,
    PUBLIC_URL: 'https://dueleaf.example/',
    SMTP_URL: `smtp://${await startClosingServer()}`,
    EMAIL_FROM: 'reminders@dueleaf.example',
    STORAGE_DIRECTORY: '.storage',
    ...overrides,
  });
}

it('offers neither SMS nor purchases by default', async () => {
  const url = await (await startProductionServer()).waitForUrl();

  const response = await fetch(`${url}/config`);

  expect(await response.json()).toMatchObject({
    publicUrl: 'https://dueleaf.example',
    smsAvailable: false,
    purchasesAvailable: false,
  });
});

it('publishes SUPPORT_EMAIL', async () => {
  const server = await startProductionServer({ SUPPORT_EMAIL: 'help@dueleaf.example' });

  const response = await fetch(`${await server.waitForUrl()}/config`);

  expect(await response.json()).toMatchObject({ supportEmail: 'help@dueleaf.example' });
});

it('gives a new account DEFAULT_PLAN', async () => {
  const server = await startProductionServer({ DEFAULT_PLAN: 'pro' });

  const response = await fetch(`${await server.waitForUrl()}/auth/email/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(buildSignUpRequest()),
  });

  expect(await response.json()).toMatchObject({ user: { plan: 'pro' } });
});

it('exits with status 0 on SIGTERM', async () => {
  const server = await startProductionServer();
  await server.waitForUrl();

  expect((await server.terminate()).exitCode).toBe(0);
});

it('names each missing or invalid setting', async () => {
  const server = await startProductionServer({ SMTP_URL: '', PORT: '70000' });

  expect(await server.waitForExit()).toEqual({
    exitCode: 1,
    output:
      'Set SMTP_URL to an SMTP URL, such as smtps://user:password@mail.example.com\n' +
      'Set PORT to a port number from 0 to 65535\n',
  });
});

it('names DATABASE_URL when the database is unreachable', async () => {
  const server = await startProductionServer({
    DATABASE_URL: `postgres://user@${await startClosingServer()}/dueleaf`,
  });

  expect(await server.waitForExit()).toEqual({
    exitCode: 1,
    output: expect.stringMatching(
      /^Cannot use the PostgreSQL database: .+\n.+set DATABASE_URL.+\n$/,
    ),
  });
});

it('names HOST and PORT when the port is in use', async () => {
  const [, port] = (await startClosingServer()).split(':');
  const server = await startProductionServer({ PORT: port });

  expect(await server.waitForExit()).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Set HOST and PORT'),
  });
});

it('has no dev route', async () => {
  const url = await (await startProductionServer()).waitForUrl();

  expect((await fetch(`${url}/dev/messages`)).status).toBe(404);
});
