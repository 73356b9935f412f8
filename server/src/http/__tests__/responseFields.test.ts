import {
  attachmentSchema,
  auditEventSchema,
  changeSetSchema,
  debtorWithBalancesSchema,
  debtSchema,
  notificationPageSchema,
  paymentSchema,
  receiptSchema,
  seriesSchema,
  userSchema,
} from '@dueleaf/domain';
import { expect, it } from 'vitest';

import { createTestServer } from '../../../test/createTestServer';
import { uploadReceipt } from '../../../test/files';
import { setUpLender } from '../../../test/fixtures';
import { createPopulatedAccount } from '../../../test/populatedAccount';

it.each([
  ['/debts', debtSchema],
  ['/debtors', debtorWithBalancesSchema],
  ['/series', seriesSchema],
  ['/activity', auditEventSchema],
  ['/debts/:id/payments', paymentSchema],
  ['/debts/:id/attachments', attachmentSchema],
  ['/notifications', notificationPageSchema.shape.items.element],
])('gives an item of %s exactly the fields of its schema', async (route, schema) => {
  const { lender, idsByResource } = await createPopulatedAccount(await createTestServer());

  const { body } = await lender.get(route.replace(':id', idsByResource.debts));

  expect(body.items[0]).toStrictEqual(schema.parse(body.items[0]));
});

it.each([
  ['/me', userSchema],
  ['/changes', changeSetSchema],
])('gives %s exactly the fields of its schema', async (url, schema) => {
  const { lender } = await createPopulatedAccount(await createTestServer());

  const { body } = await lender.get(url);

  expect(body).toStrictEqual(schema.parse(body));
});

it('gives a receipt exactly the fields of its schema', async () => {
  const { lender } = await setUpLender();

  const { body } = await uploadReceipt(lender);

  expect(body).toStrictEqual(receiptSchema.parse(body));
});
