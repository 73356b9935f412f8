import type { Plan } from '@dueleaf/domain';

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'unavailable';

export interface Offer {
  /** As the store formats it, such as `€2.99`. */
  formattedPrice: string;
  period: 'month' | 'year';
}

/** Each method rejects when the store or the server fails. */
export interface Billing {
  /** Resolves with null if PRO cannot be bought in this build. */
  getOffer(): Promise<Offer | null>;
  getPlan(): Promise<Plan>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<Plan>;
}
