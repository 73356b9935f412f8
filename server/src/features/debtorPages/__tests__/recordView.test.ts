import { expect, it } from 'vitest';

import { setUpDebt } from '../../../../test/fixtures';
import { fetchEventTypes, fetchLatestEvent, reloadDebt } from '../../../../test/queries';

it('sets lastViewedAt', async () => {
  const { server, lender, debt } = await setUpDebt();
  server.setTime('2027-03-01T12:00:00Z');

  await server.get(`/d/${debt.viewToken}`);

  expect((await reloadDebt(lender, debt)).lastViewedAt).toBe('2027-03-01T12:00:00.000Z');
});

it('audits a view', async () => {
  const { server, lender, debt } = await setUpDebt();

  await server.get(`/d/${debt.viewToken}`);

  expect(await fetchLatestEvent(lender)).toMatchObject({ type: 'viewed', actor: 'debtor' });
});

it('stores a notification for the lender', async () => {
  const { server, lender, debt } = await setUpDebt();

  await server.get(`/d/${debt.viewToken}`);

  expect(await server.database.selectFrom('notifications').selectAll().execute()).toMatchObject([
    {
      ownerId: lender.id,
      debtId: debt.id,
      title: 'Sam Carter viewed a debt',
      body: '€50.00 for “Concert tickets”',
    },
  ]);
});

it('isolates a right-to-left name in the push', async () => {
  const { server, debt } = await setUpDebt({ debtor: { name: 'ليلى' } });

  await server.get(`/d/${debt.viewToken}`);

  expect(server.pushes[0].title).toBe('\u2068ليلى\u2069 viewed a debt');
});

it('pushes again only 6 hours after the last push', async () => {
  const { server, debt } = await setUpDebt();

  for (const time of ['10:00', '15:59', '16:00', '21:59']) {
    server.setTime(`2027-03-01T${time}:00Z`);
    await server.get(`/d/${debt.viewToken}`);
  }

  expect(server.pushes.map((push) => push.sentAt)).toEqual([
    '2027-03-01T10:00:00.000Z',
    '2027-03-01T16:00:00.000Z',
  ]);
});

it('pushes once for concurrent views', async () => {
  const { server, debt } = await setUpDebt();

  await Promise.all(Array.from({ length: 10 }, () => server.get(`/d/${debt.viewToken}`)));

  expect(server.pushes).toHaveLength(1);
});

it.each([
  ['HEAD', {}],
  ['GET', { 'sec-purpose': 'prefetch;prerender' }],
  ['GET', { purpose: 'prefetch' }],
  ['GET', { 'user-agent': 'WhatsApp/2.23.20.0' }],
  ['GET', { 'user-agent': 'Mozilla/5.0 Safari/601.2.4 facebookexternalhit/1.1 Facebot' }],
  ['GET', { 'user-agent': 'Slackbot-LinkExpanding 1.0' }],
  ['GET', { 'user-agent': 'Mozilla/5.0 (Windows NT 6.1) AppleWebKit/534+ BingPreview/1.0b' }],
  ['GET', { 'user-agent': 'LinkedInBot/1.0 (compatible; Mozilla/5.0; Apache-HttpClient)' }],
  ['GET', { 'user-agent': 'Viber' }],
  ['GET', { 'user-agent': 'Mozilla/5.0 (Macintosh) Chrome/71.0.3578.98 Safari/537.36 Viber/20.1' }],
] as const)('records no view for %s with headers %j', async (method, headers) => {
  const { server, lender, debt } = await setUpDebt();

  await server.request(method, `/d/${debt.viewToken}`, undefined, headers);

  expect(await fetchEventTypes(lender)).toEqual(['created']);
});

it("records no view for the redirect after the page's form", async () => {
  const { server, lender, debt } = await setUpDebt();
  const { headers } = await server.submitForm(`/d/${debt.viewToken}/claim`);

  await server.get(headers.location!);

  expect(await fetchEventTypes(lender)).toEqual(['created', 'claimed_paid']);
});

it.each([
  'node',
  'curl/8.5.0',
  'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) HeadlessChrome/120.0.0.0 Safari/537.36',
])('records a view for the user agent %s', async (userAgent) => {
  const { server, lender, debt } = await setUpDebt();

  await server.get(`/d/${debt.viewToken}`, { 'user-agent': userAgent });

  expect(await fetchEventTypes(lender)).toEqual(['created', 'viewed']);
});

it("records no view for the lender's preview", async () => {
  const { server, lender, debt } = await setUpDebt();

  await server.get(`/d/${debt.viewToken}?preview=1`);

  expect(await fetchEventTypes(lender)).toEqual(['created']);
});
