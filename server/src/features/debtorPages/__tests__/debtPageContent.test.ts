import { describe, expect, it } from 'vitest';

import { createDebtor } from '../../../../test/factories';
import { type FixtureOptions, setUpDebt } from '../../../../test/fixtures';
import { fetchPageText } from '../../../../test/pages';

async function setUpPage(options?: FixtureOptions) {
  const fixture = await setUpDebt(options);
  const path = `/d/${fixture.debt.viewToken}`;
  const fetchText = (query = '') => fetchPageText(fixture.server, `${path}${query}`);
  return { ...fixture, path, debtUrl: `/debts/${fixture.debt.id}`, fetchText };
}

describe('payments', () => {
  it.each([
    [{}, 'Partly paid'],
    [{ kind: 'offset' }, 'Offset €20.00 Mar 1, 2027'],
    [{ kind: 'write_off' }, 'Forgiven €20.00 Mar 1, 2027'],
    [
      { receivedAmountMinor: 2200, receivedCurrency: 'USD' },
      'Payment received €20.00 Mar 1, 2027 · Arrived as $22.00',
    ],
    [{ kind: 'write_off', amountMinor: 5000 }, 'Settled with Lena Fischer'],
  ])('shows the payment %j as "%s"', async (fields, expectedText) => {
    const { lender, debtUrl, fetchText } = await setUpPage();

    await lender.post(`${debtUrl}/payments`, { amountMinor: 2000, ...fields });

    expect(await fetchText()).toContain(expectedText);
  });

  it("omits the lender's note", async () => {
    const { lender, debtUrl, fetchText } = await setUpPage();

    await lender.post(`${debtUrl}/payments`, { amountMinor: 2000, note: 'Late again' });

    expect(await fetchText()).not.toContain('Late again');
  });

  it('shows what was cancelled and what was repaid', async () => {
    const { lender, debtUrl, fetchText } = await setUpPage();
    await lender.post(`${debtUrl}/payments`, { amountMinor: 2000 });

    await lender.post(`${debtUrl}/cancel`);

    expect(await fetchText()).toMatch(
      /Cancelled by Lena Fischer €30\.00.*Repaid €20\.00 of €50\.00/,
    );
  });
});

describe('replies', () => {
  it.each([
    ['not_received', /Not received yet.*I checked/],
    ['already_recorded', /Your payment is counted.*I checked/],
  ])('shows the answer %s with its message', async (reason, expectedPattern) => {
    const { lender, debtUrl, fetchText } = await setUpPage({ debt: { status: 'claimed' } });

    await lender.post(`${debtUrl}/reject`, { reason, message: 'I checked' });

    expect(await fetchText()).toMatch(expectedPattern);
  });

  it('omits those of a previous debtor', async () => {
    const { server, lender, path, debtUrl } = await setUpPage();
    await server.submitForm(`${path}/dispute`, { message: 'Not mine' });
    const debtor = await createDebtor(lender, { email: 'dan@example.com' });

    const { body } = await lender.patch(debtUrl, { debtorId: debtor.id });

    expect(await fetchPageText(server, `/d/${body.viewToken}`)).not.toContain('Not mine');
  });

  it('omits events without a recipientVersion', async () => {
    const { server, lender, path, debtUrl, fetchText } = await setUpPage();
    await server.submitForm(`${path}/dispute`, { message: 'Not mine' });
    await lender.post(`${debtUrl}/dismiss-dispute`);

    await server.database.updateTable('auditEvents').set({ recipientVersion: null }).execute();

    expect(await fetchText()).not.toContain('Not mine');
  });

  it('does not repeat a confirmation on a later reload', async () => {
    const { server, path, fetchText } = await setUpPage();
    await server.submitForm(`${path}/dispute`, { message: 'Not mine' });

    server.setTime('2027-03-01T11:00:00Z');

    expect(await fetchText('?submitted=dispute')).not.toContain('Report sent');
  });
});

describe('reminders', () => {
  it.each([
    [{}, 'Reminders are on'],
    [{ remindersPaused: true }, 'Reminders are paused'],
    [{ remindersPaused: true, channels: [] }, 'Dueleaf sends no reminders'],
  ])('describes %j as "%s"', async (debt, expectedText) => {
    const { fetchText } = await setUpPage({ debt });

    expect(await fetchText()).toContain(expectedText);
  });

  it('stops them', async () => {
    const { server, path } = await setUpPage();

    await server.submitForm(`${path}/stop-reminders`);
    await server.runJobsAt('2027-03-10T10:00:00Z');

    expect(server.emails).toEqual([]);
  });

  it('does not reveal the link that restarts them', async () => {
    const { server, path } = await setUpPage();

    const { headers } = await server.submitForm(`${path}/stop-reminders`);

    expect((await server.get(headers.location!)).body).not.toContain('/u/');
  });
});

describe('360 installments', () => {
  const debt = {
    amountMinor: 360 * 25_000,
    installmentPlan: { amountMinor: 25_000, cadence: 'monthly', firstDueDate: '2027-04-01' },
  } as const;

  it('shows the amount due before the remainder and the schedule', async () => {
    const { fetchText } = await setUpPage({ debt });

    expect(await fetchText()).toMatch(
      /Lena Fischer €250\.00.*April 1, 2027.*€90,000\.00.*Instalment 1 /,
    );
  });

  it('puts the amount due in payment links', async () => {
    const { server, lender, path } = await setUpPage({ debt });

    await lender.patch('/me', { paymentMethods: [{ type: 'paypal', handle: 'lena' }] });

    expect((await server.get(path)).body).toContain('https://paypal.me/lena/250.00EUR');
  });

  it('claims the amount due for a blank amount', async () => {
    const { server, lender, path, debtUrl } = await setUpPage({ debt });

    await server.submitForm(`${path}/claim`);

    expect((await lender.get(debtUrl)).body.claimedAmountMinor).toBe(25_000);
  });

  it('lists the last installment on the last page of the schedule', async () => {
    const { fetchText } = await setUpPage({ debt });

    expect(await fetchText('?list=installments&page=6')).toContain(
      'Mar 1, 2057 €250.00 Instalment 360',
    );
  });

  it('stays under 30 kB with all ways to pay, a long history and the longest texts', async () => {
    const { server, lender, path, debtUrl } = await setUpPage({
      debtor: { language: 'de' },
      debt: { ...debt, title: '借'.repeat(100), notes: '借'.repeat(2000) },
    });
    await lender.patch('/me', {
      paymentMethods: [
        {
          type: 'bank_transfer',
          accountHolder: 'L'.repeat(70),
          iban: 'DE89370400440532013000',
          bic: 'COBADEFFXXX',
        },
        ...['paypal', 'venmo', 'cash_app', 'revolut'].map((type) => ({ type, handle: 'lena' })),
        { type: 'upi', handle: 'lena@bank' },
        { type: 'other', text: '借'.repeat(500) },
      ],
    });
    for (let day = 10; day < 30; day += 1) {
      server.setTime(`2027-03-${day}T10:00:00Z`);
      await lender.post(`${debtUrl}/payments`, { amountMinor: 100 });
      await server.submitForm(`${path}/dispute`, { message: `${day}`.padEnd(500, '借') });
    }

    const page = await server.get(`${path}?submitted=dispute`);

    expect(page.body).toContain('COBADEFFXXX');
    expect(page.bytes.length).toBeLessThan(30_000);
  });
});
