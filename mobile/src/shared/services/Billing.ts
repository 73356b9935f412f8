import type { Plan } from '@dueleaf/domain';

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'unavailable';

/** Each method rejects when the store or the server fails. */
export interface Billing {
  getPlan(): Promise<Plan>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<Plan>;
}
