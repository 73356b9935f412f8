import { expect, it } from 'vitest';

import { startUpgradedServer } from './upgradedServer';

const INSERT_DEBTOR = `
  INSERT INTO debtors (owner_id, name, search_name, phone, created_at)
  SELECT id, 'Æsa', 'æsa', '+8109055550142', '2027-03-01' FROM users;`;
const INSERT_OPT_OUT = `
  INSERT INTO recipients (owner_id, channel, address_hash, unsubscribe_token, opted_out_at)
  SELECT id, 'sms', hash_address('+8109055550142'), 'a' || id, '2027-03-01' FROM users;`;
const INSERT_NORMALIZED_RECIPIENT = `
  INSERT INTO recipients (owner_id, channel, address_hash, unsubscribe_token)
  SELECT id, 'sms', hash_address('+819055550142'), 'b' || id FROM users;`;

it('sorts a stored name by its base letters', async () => {
  const { lender } = await startUpgradedServer(INSERT_DEBTOR);

  const { items } = (await lender.get('/debtors')).body;

  expect(items[0].name).toBe('Æsa');
});

it.each([
  ['one spelling', ''],
  ['both spellings', INSERT_NORMALIZED_RECIPIENT],
])(
  'keeps the opt-out of a number with a trunk zero that was texted in %s',
  async (_title, statement) => {
    const { lender } = await startUpgradedServer(INSERT_DEBTOR + INSERT_OPT_OUT + statement);

    const { items } = (await lender.get('/debtors')).body;

    expect(items[0]).toMatchObject({ phone: '+819055550142', optedOutChannels: ['sms'] });
  },
);

it('keeps the opt-out of a number with a trunk zero whose debtor was deleted', async () => {
  const { lender } = await startUpgradedServer(INSERT_OPT_OUT);

  const response = await lender.post('/debtors', { name: 'Ken', phone: '+81 090-5555-0142' });

  expect(response.body).toMatchObject({ phone: '+819055550142', optedOutChannels: ['sms'] });
});
