import { describe, expect, it } from 'vitest';

import { createApiClient } from '../../../../test/apiClient';
import { setUpLender } from '../../../../test/fixtures';
import { getIncorrectCode, receiveCode } from '../../../../test/queries';

const email = 'lena@example.com';
const PASSWORD = 'correct horse';

async function setUpClients() {
  const { server } = await setUpLender({ lender: { email, password: PASSWORD } });

  function createClient(address: string) {
    const { post } = createApiClient(server.app, { 'x-forwarded-for': address });
    return {
      signIn: (password: string) => post('/auth/email/signin', { email, password }),
      requestReset: () => post('/auth/email/reset', { email }),
      confirmReset: (code: string) =>
        post('/auth/email/reset/confirm', { email, code, password: PASSWORD }),
    };
  }

  return {
    server,
    createClient,
    owner: createClient('198.51.100.1'),
    attacker: createClient('203.0.113.1'),
    createAttacker: (index: number) => createClient(`192.0.2.${index}`),
  };
}

/** Sends `requestCount` requests in sequence, and returns how many were not rate limited. */
async function sendRequests(
  requestCount: number,
  sendRequest: (index: number) => Promise<{ status: number }>,
) {
  let acceptedCount = 0;
  for (let index = 0; index < requestCount; index += 1) {
    if ((await sendRequest(index)).status !== 429) {
      acceptedCount += 1;
    }
  }
  return acceptedCount;
}

describe('wrong passwords', () => {
  it('of one client do not block another', async () => {
    const { owner, attacker } = await setUpClients();
    await sendRequests(60, () => attacker.signIn('wrong'));

    expect((await owner.signIn(PASSWORD)).status).toBe(200);
  });

  it("still block their client after another's sign-in", async () => {
    const { owner, attacker } = await setUpClients();
    await sendRequests(10, () => attacker.signIn('wrong'));
    await owner.signIn(PASSWORD);

    expect((await attacker.signIn(PASSWORD)).status).toBe(429);
  });

  it('are limited to 10 across the addresses of an IPv6 /64 prefix', async () => {
    const { createClient } = await setUpClients();

    expect(
      await sendRequests(12, (index) => createClient(`2001:db8::${index}`).signIn('wrong')),
    ).toBe(10);
  });

  it('are limited to 50 across clients', async () => {
    const { createAttacker } = await setUpClients();

    expect(await sendRequests(55, (index) => createAttacker(index).signIn('wrong'))).toBe(50);
  });
});

describe('reset requests', () => {
  it("of one client do not block another's reset", async () => {
    const { server, owner, attacker } = await setUpClients();
    await sendRequests(110, attacker.requestReset);

    const request = await owner.requestReset();
    const confirmation = await owner.confirmReset(await receiveCode(server));

    expect([request.status, confirmation.status]).toEqual([202, 204]);
  });

  it('are limited to 25 an hour and 100 a day across clients', async () => {
    const { server, createAttacker } = await setUpClients();
    const acceptedCounts = [];

    for (const hour of [10, 11, 12, 13, 14]) {
      server.setTime(`2027-03-01T${hour}:00:00Z`);
      acceptedCounts.push(await sendRequests(26, (index) => createAttacker(index).requestReset()));
    }

    expect(acceptedCounts).toEqual([25, 25, 25, 25, 0]);
  });
});

describe('wrong reset codes', () => {
  async function setUpSentCode() {
    const clients = await setUpClients();
    await clients.owner.requestReset();
    const code = await receiveCode(clients.server);
    return { ...clients, code, wrongCode: getIncorrectCode(code) };
  }

  it('of one client do not invalidate the code for another', async () => {
    const { owner, attacker, code, wrongCode } = await setUpSentCode();
    await sendRequests(30, () => attacker.confirmReset(wrongCode));

    expect((await owner.confirmReset(code)).status).toBe(204);
  });

  it('invalidate the code for their client after 5 attempts', async () => {
    const { owner, code, wrongCode } = await setUpSentCode();
    await sendRequests(5, () => owner.confirmReset(wrongCode));

    expect((await owner.confirmReset(code)).body.code).toBe('invalid_code');
  });

  it("do not count against the client's next code", async () => {
    const { server, owner, wrongCode } = await setUpSentCode();
    await sendRequests(5, () => owner.confirmReset(wrongCode));
    await owner.requestReset();

    expect((await owner.confirmReset(await receiveCode(server))).status).toBe(204);
  });

  it('invalidate the code after 25 attempts across clients', async () => {
    const { owner, createAttacker, code, wrongCode } = await setUpSentCode();
    await sendRequests(25, (index) => createAttacker(index).confirmReset(wrongCode));

    expect((await owner.confirmReset(code)).body.code).toBe('invalid_code');
  });

  it('are limited to 200 a day across clients', async () => {
    const { createAttacker, wrongCode } = await setUpSentCode();

    expect(await sendRequests(201, (index) => createAttacker(index).confirmReset(wrongCode))).toBe(
      200,
    );
  });
});
