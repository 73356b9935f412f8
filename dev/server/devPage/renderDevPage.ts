import { Eta } from 'eta';

import type { SettableClock } from '../fakes/settableClock';
import { billingOutcomeSchema, type Fakes } from '../fakes/startFakes';
import { SEED_ACCOUNTS, TEST_PASSWORD } from '../seed/seedData';

const eta = new Eta({ views: import.meta.dirname, cache: true });

export function renderDevPage(clock: SettableClock, { messages, controls }: Fakes): string {
  const allMessages = [
    ...messages.emails.map((email) => ({ ...email, kind: 'Email', summary: email.subject })),
    ...messages.sms.map((sms) => ({ ...sms, kind: 'SMS', summary: sms.text })),
    ...messages.pushes.map(({ title, body, sentAt }) => ({
      kind: 'Push',
      to: 'the lender',
      summary: title,
      text: body,
      sentAt,
    })),
  ];
  return eta.render('page', {
    now: clock.getTime(),
    messages: allMessages.sort((left, right) => right.sentAt.localeCompare(left.sentAt)),
    controls,
    billingOutcomes: billingOutcomeSchema.options,
    accounts: SEED_ACCOUNTS,
    password: TEST_PASSWORD,
  });
}
