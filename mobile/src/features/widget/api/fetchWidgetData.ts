import {
  type AuditEvent,
  type Balance,
  convertBalances,
  type Currency,
  type ExchangeRates,
  type Page,
} from '@dueleaf/domain';

import { type SendRequest, unwrapResult } from '../../../shared/api/requestResult';
import type { WidgetData } from '../model/widgetSnapshot';

export async function fetchWidgetData(
  sendRequest: SendRequest,
  homeCurrency: Currency,
): Promise<WidgetData> {
  const [balanceResult, activityResult, ratesResult] = await Promise.all([
    sendRequest<{ balances: Balance[] }>({ url: '/balance' }),
    sendRequest<Page<AuditEvent>>({ url: '/activity' }),
    sendRequest<ExchangeRates>({ url: '/rates' }),
  ]);
  const { balances } = unwrapResult(balanceResult);

  return {
    homeCurrency,
    total: convertBalances(balances, homeCurrency, ratesResult.data),
    events: unwrapResult(activityResult).items,
  };
}
