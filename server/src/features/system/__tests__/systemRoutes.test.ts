import { expect, it } from 'vitest';

import { createTestServer } from '../../../../test/createTestServer';

it('reports readiness', async () => {
  const server = await createTestServer();

  expect(await server.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('reports the services that are not configured', async () => {
  const server = await createTestServer({ services: { smsSender: null, purchaseVerifier: null } });

  expect((await server.get('/config')).body).toMatchObject({
    publicUrl: 'https://dueleaf.example',
    smsAvailable: false,
    purchasesAvailable: false,
  });
});

it('generates the OpenAPI description of a route from its schemas', async () => {
  const server = await createTestServer();

  const { body } = await server.get('/openapi.json');

  expect(body.paths['/debtors'].post).toMatchObject({
    security: [{ sessionToken: [] }],
    parameters: [
      { in: 'header', name: 'idempotency-key' },
      { in: 'header', name: 'queued-changes' },
    ],
    requestBody: { content: { 'application/json': { schema: { required: ['name'] } } } },
    responses: { 201: expect.any(Object), default: expect.any(Object) },
  });
});

it('lists time zones with their current offsets', async () => {
  const server = await createTestServer({ now: '2027-07-01T10:00:00Z' });

  const { timeZones } = (await server.get('/time-zones')).body;

  expect(timeZones).toContainEqual(
    expect.objectContaining({ name: 'Europe/Berlin', utcOffsetMinutes: 120 }),
  );
});

it.each([
  ['/privacy', '<h2>What you record</h2>'],
  ['/delete-account', '<h2>What is erased</h2>'],
])('serves the page %s', async (url, expectedHtml) => {
  const server = await createTestServer();

  expect((await server.get(url)).body).toContain(expectedHtml);
});
