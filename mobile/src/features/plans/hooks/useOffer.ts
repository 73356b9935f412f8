import { useEffect, useState } from 'react';

import type { Offer } from '../../../shared/services/Billing';
import { useServices } from '../../../shared/services/useServices';

type OfferState = Offer | null | 'loading' | 'failed';

/** Returns the offer of `Billing`, and a function that reloads it. */
export function useOffer(): [OfferState, () => void] {
  const { billing } = useServices();
  const [offer, setOffer] = useState<OfferState>('loading');

  useEffect(() => {
    if (offer === 'loading') {
      billing.getOffer().then(setOffer, () => setOffer('failed'));
    }
  }, [billing, offer]);

  return [offer, () => setOffer('loading')];
}
