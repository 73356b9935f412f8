import { getInitialChoice } from '../reminderChoice';

const EMAIL = { email: 'ana@example.com' };
const PHONE = { phone: '+12025550143' };

it.each([
  ['an email', EMAIL, 'free', undefined, ['email']],
  ['only a name', {}, 'pro', undefined, []],
  ['only a phone on the free plan', PHONE, 'free', undefined, []],
  ['only a phone on PRO', PHONE, 'pro', undefined, ['sms']],
  ['a latest debt that the lender reminds', EMAIL, 'free', { channels: [] }, []],
  ['a latest debt by SMS before a downgrade', PHONE, 'free', { channels: ['sms'] }, []],
])('chooses the channels for a debtor with %s', (_title, addresses, plan, latestDebt, expected) => {
  const debtor = {
    email: null,
    phone: null,
    optedOutChannels: [],
    refusedChannels: [],
    ...addresses,
  };

  const { channels } = getInitialChoice(debtor, latestDebt, { plan, isSmsAvailable: true });

  expect(channels).toEqual(expected);
});
