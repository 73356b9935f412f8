import type { Plan, User } from '@dueleaf/domain';

import { type SendRequest, unwrapResult } from '../shared/api/requestResult';
import type { Billing } from '../shared/services/Billing';

/**
 * Billing without in-app purchases. The server operator sets the plan, and the app reads it from
 * `/me`.
 */
export function createServerBilling(sendRequest: SendRequest): Billing {
  async function getPlan(): Promise<Plan> {
    return unwrapResult(await sendRequest<User>({ url: '/me' })).plan;
  }

  return {
    getOffer: () => Promise.resolve(null),
    getPlan,
    restore: getPlan,
    buy: () => Promise.resolve('unavailable'),
  };
}
