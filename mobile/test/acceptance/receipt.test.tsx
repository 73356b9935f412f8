import { pressButton } from '../interactions';
import {
  addParticipants,
  DEBTOR_NAMES,
  getDraftAmounts,
  launchOnScannedReceipt,
} from '../receipts';

describe('check 8: a receipt of 10.00 split among 3 debtors', () => {
  it('gives drafts of 3.34, 3.33 and 3.33', async () => {
    await launchOnScannedReceipt();

    await addParticipants(DEBTOR_NAMES);
    await pressButton('Review debts');

    expect(await getDraftAmounts()).toEqual(['€3.34', '€3.33', '€3.33']);
  });
});
