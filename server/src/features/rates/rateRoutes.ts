import { exchangeRatesSchema } from '@dueleaf/domain';

import { getExchangeRates } from './getExchangeRates';
import type { HttpApp } from '../../http/createHttpApp';
import type { ServerContext } from '../../services';

export function registerRateRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/rates', {
    schema: { summary: 'Get the exchange rates', response: { 200: exchangeRatesSchema } },
    handler: () => getExchangeRates(context),
  });
}
