import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../../../test/createTestServer';
import { type FixtureOptions, setUpDebt } from '../../../../test/fixtures';

async function fetchDebtPage(options?: FixtureOptions) {
  const { server, debt } = await setUpDebt(options);
  return server.get(`/d/${debt.viewToken}`);
}

describe('the page of a debt', () => {
  it('shows the due date unshifted west of UTC', async () => {
    const page = await fetchDebtPage({
      lender: { timeZone: 'America/Los_Angeles' },
      debt: { dueDate: '2027-06-01' },
    });

    expect(page.body).toContain('June 1, 2027');
  });

  it("formats the amount for the lender's locale", async () => {
    const page = await fetchDebtPage({
      lender: { locale: 'de-DE' },
      debt: { amountMinor: 234_075 },
    });

    expect(page.body).toContain('2.340,75\u00a0€');
  });

  it('keeps the amount out of the title and metadata', async () => {
    const page = await fetchDebtPage({ debt: { amountMinor: 73_519 } });

    const [head, body] = page.body.split('</head>');
    expect(head).not.toContain('735.19');
    expect(body).toContain('735.19');
  });

  it('forbids caching, referrers and indexing', async () => {
    const page = await fetchDebtPage();

    expect(page.headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  it('allows no script and no other origin', async () => {
    const page = await fetchDebtPage();

    expect(String(page.headers['content-security-policy']).split('; ')).toEqual([
      "default-src 'none'",
      expect.stringMatching(/^style-src 'sha256-\S+'$/),
      'img-src data:',
      "form-action 'self'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ]);
  });

  it('is smaller than 30 kB with the longest notes', async () => {
    const page = await fetchDebtPage({ debt: { notes: '借'.repeat(2000) } });

    expect(Number(page.headers['content-length'])).toBeLessThan(30_000);
  });
});

describe('an unknown link', () => {
  it.each([
    ['GET', `/d/${'a'.repeat(32)}`],
    ['GET', `/d/${'a'.repeat(200)}`],
    ['GET', '/d/%00'],
    ['GET', '/d/token%'],
    ['POST', '/d/unknown/claim'],
    ['GET', `/s/${'a'.repeat(32)}`],
    ['GET', '/s/token%'],
    ['POST', '/s/unknown/claim'],
    ['GET', '/u/unknown'],
    ['POST', '/u/unknown'],
  ] as const)('gets the 410 page for %s %s', async (method, url) => {
    const server = await createTestServer();

    const response = await server.request(method, url);

    expect(response).toMatchObject({
      status: 410,
      body: expect.stringContaining('no longer available'),
    });
  });
});
