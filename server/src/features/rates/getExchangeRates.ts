import { ApiError, type ExchangeRates, HOUR_MS, isWithinDuration } from '@dueleaf/domain';

import { findCachedRates, replaceCachedRates } from './rateRepository';
import type { ServerContext } from '../../services';

const CACHE_LIFETIME_MS = 12 * HOUR_MS;

export async function getExchangeRates({
  database,
  clock,
  rateSource,
}: ServerContext): Promise<ExchangeRates> {
  const now = clock.getTime();
  const cachedRates = await findCachedRates(database);
  if (cachedRates && isWithinDuration(cachedRates.fetchedAt, CACHE_LIFETIME_MS, now)) {
    return cachedRates;
  }

  const sourceRates = await rateSource.loadRates().catch((cause: unknown) => {
    throw new ApiError('service_unavailable', 'The exchange rates cannot be loaded', { cause });
  });
  const rates = { ...sourceRates, fetchedAt: now };
  await replaceCachedRates(database, rates);
  return rates;
}
