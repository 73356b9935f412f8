import type { ReceiptOcr } from '../src/services';

/** Recognizes the same receipt, with a total of 10.00, in every image. */
export const fakeReceiptOcr: ReceiptOcr = {
  recognize: async () => ({
    items: [
      { label: 'Flat white', amountMinor: 400 },
      { label: 'Club sandwich', amountMinor: 600 },
    ],
    totalMinor: 1000,
  }),
  close: async () => {},
};
