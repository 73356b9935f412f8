import { type Currency, type ImportQuestion, listMarkerCurrencies } from '@dueleaf/domain';

import type { TableRecord } from './tableRecords';
import type { ImportContext } from '../importContext';
import { RowError } from '../rowReports';

/** Lists the currencies that all of `markers` can denote, or only the preferred one among them. */
function listCurrencies(markers: string[], { homeCurrency, answers }: ImportContext): Currency[] {
  const [firstList = [homeCurrency], ...otherLists] = markers.map(listMarkerCurrencies);
  const currencies = firstList.filter((code) => otherLists.every((list) => list.includes(code)));

  // Outside their own countries, the other pounds are written with a qualifier, such as "E£".
  const preferredCurrency = [answers.currency, homeCurrency, 'GBP' as const].find(
    (code) => code && currencies.includes(code),
  );
  return preferredCurrency ? [preferredCurrency] : currencies;
}

/** Asks about the first symbol that denotes several currencies, none of them the home currency. */
export function listCurrencyQuestions(
  records: TableRecord[],
  context: ImportContext,
): ImportQuestion[] {
  const markers = records.find(
    ({ currencyMarkers }) => listCurrencies(currencyMarkers, context).length > 1,
  )?.currencyMarkers;
  return markers && !context.answers.currency
    ? [{ field: 'currency', options: listCurrencies(markers, context), sample: markers[0] }]
    : [];
}

export function readCurrency({ currencyMarkers }: TableRecord, context: ImportContext): Currency {
  const [currency, otherCurrency] = listCurrencies(currencyMarkers, context);
  if (otherCurrency) {
    throw new RowError('ambiguous_currency', currencyMarkers[0]);
  }
  if (currency) {
    return currency;
  }

  const unknownMarker = currencyMarkers.find((marker) => listMarkerCurrencies(marker).length === 0);
  throw unknownMarker
    ? new RowError('unknown_currency', unknownMarker)
    : new RowError('currency_mismatch', currencyMarkers.join(', '));
}
