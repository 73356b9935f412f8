import { createServerBilling } from '../../../mobile/src/native/createServerBilling';
import { type SendRequest, unwrapResult } from '../../../mobile/src/shared/api/requestResult';
import type { Billing } from '../../../mobile/src/shared/services/Billing';

interface FakeBillingSettings {
  outcome: 'purchased' | 'failed' | 'cancelled';
}

/** Grants PRO at once, fails or is cancelled, as selected on the /dev page. */
export function createFakeBilling(sendRequest: SendRequest): Billing {
  return {
    ...createServerBilling(sendRequest),
    getOffer: () => Promise.resolve({ formattedPrice: '€2.99', period: 'month' }),

    async buy() {
      const { outcome } = unwrapResult(
        await sendRequest<FakeBillingSettings>({ url: '/dev/billing' }),
      );
      if (outcome === 'failed') {
        throw new Error('The fake purchase failed because /dev/billing has outcome "failed"');
      }
      if (outcome === 'purchased') {
        const data = { purchaseToken: 'dev-pro-purchase' };
        unwrapResult(await sendRequest({ method: 'POST', url: '/billing/purchases', data }));
      }
      return outcome;
    },
  };
}
