import { CURRENCIES, type Currency, isCurrency } from './currencies';
import { formatAmount } from './formatAmount';
import { normalizeSearchText } from '../text/searchText';

// prettier-ignore
const DOLLARS: Currency[] = [
  'AUD', 'BBD', 'BMD', 'BND', 'BSD', 'BZD', 'CAD', 'FJD', 'GYD', 'HKD', 'JMD',
  'KYD', 'LRD', 'NAD', 'NZD', 'SBD', 'SGD', 'SRD', 'TTD', 'TWD', 'USD', 'XCD',
];
const PESOS: Currency[] = ['ARS', 'CLP', 'COP', 'CUP', 'DOP', 'MXN', 'UYU'];

/** Space-separated symbols, abbreviations and names, with the currencies that they can denote. */
// prettier-ignore
const MARKER_GROUPS: Record<string, Currency[]> = {
  $: [...DOLLARS, ...PESOS, 'BRL', 'CVE', 'MOP', 'NIO', 'TOP', 'WST'],
  'dollar dollars dólar dólares': DOLLARS,
  'peso pesos': [...PESOS, 'PHP'],
  '€ euro euros': ['EUR'],
  '£ pound pounds libra libras pfund': [
    'EGP', 'FKP', 'GBP', 'GIP', 'LBP', 'SDG', 'SHP', 'SSP', 'SYP',
  ],
  'fr franc francs franco francos franken': [
    'BIF', 'CDF', 'CHF', 'DJF', 'GNF', 'KMF', 'RWF', 'XAF', 'XOF', 'XPF',
  ],
  'kr krona kronor krone kroner kronen corona coronas': ['CZK', 'DKK', 'ISK', 'NOK', 'SEK'],
  'rs रु रू रुपये rupee rupees rupia rupias rupie rupien': ['INR', 'LKR', 'MUR', 'NPR', 'PKR', 'SCR'],
  'din dinar dinars dinares': ['BHD', 'DZD', 'IQD', 'JOD', 'KWD', 'LYD', 'RSD', 'TND'],
  'dh dhs dirham dirhams': ['AED', 'MAD'],
  '﷼ rial rials riyal riyals': ['IRR', 'OMR', 'QAR', 'SAR', 'YER'],
  'sh shs shilling shillings': ['KES', 'SOS', 'TZS', 'UGX'],
  "som so'm soʻm sum сом сум сўм": ['KGS', 'UZS'],
  'руб ruble rubles rublo rublos rubel': ['BYN', 'RUB'],
  'cfa fcfa': ['XAF', 'XOF'],
  'leu lei': ['MDL', 'RON'],
  '₩ 원 won': ['KPW', 'KRW'],
  '¥': ['CNY', 'JPY'],
  元: ['CNY', 'HKD', 'MOP', 'TWD'],
  c$: ['CAD', 'NIO'],
};

/** Space-separated markers that denote one currency only. */
// prettier-ignore
const EXCLUSIVE_MARKERS: Partial<Record<Currency, string>> = {
  AED: 'د.إ', AFN: '؋', AMD: '֏', AUD: 'a$', AZN: '₼', BDT: '৳ tk taka', BHD: 'bd د.ب',
  BRL: 'r$ real reais', CHF: 'sfr', CNY: 'rmb yuan', CRC: '₡', CZK: 'kč', DOP: 'rd$',
  EGP: 'e£ le ج.م', GEL: '₾ lari', GHS: '₵ cedi cedis', GTQ: 'q', HUF: 'ft forint',
  IDR: 'rp rupiah', ILS: '₪ nis shekel shekels', INR: '₹', JOD: 'jd د.أ', JPY: '円 yen',
  KES: 'ksh', KHR: '៛', KWD: 'kd د.ك', KZT: '₸ tenge', LAK: '₭', MNT: '₮', MXN: 'mex$',
  MYR: 'rm ringgit', NGN: '₦ naira', PEN: 's/ sol soles', PHP: '₱', PLN: 'zł złoty', PYG: '₲ gs',
  RUB: '₽', SAR: 'sr ر.س', SGD: 's$', THB: '฿ baht บาท', TND: 'dt د.ت', TRY: '₺ tl lira',
  TWD: 'nt$', TZS: 'tsh', UAH: '₴ грн', UGX: 'ush', VND: '₫ đ dong', XCD: 'ec$', XCG: 'cg',
  XPF: 'cfpf', ZAR: 'r rand',
};

/** A symbol, optionally with a prefix of the code: `US$`, `$ CA`, `EUR €`. */
const QUALIFIED_SYMBOL_PATTERN = /^\p{L}{0,3}(\p{Sc})\p{L}{0,3}$/u;

function normalizeMarker(marker: string): string {
  return normalizeSearchText(marker.normalize('NFKC')).replace(/[. ]/g, '');
}

const CURRENCIES_BY_MARKER = new Map<string, Currency[]>();
for (const [markers, currencies] of Object.entries(MARKER_GROUPS)) {
  for (const marker of markers.split(' ')) {
    CURRENCIES_BY_MARKER.set(normalizeMarker(marker), currencies);
  }
}
for (const currency of CURRENCIES) {
  for (const marker of EXCLUSIVE_MARKERS[currency]?.split(' ') ?? []) {
    CURRENCIES_BY_MARKER.set(normalizeMarker(marker), [currency]);
  }
}

/** Lists the currencies that `marker`, which is a symbol, an ISO 4217 code or a name, can denote. */
export function listMarkerCurrencies(marker: string): readonly Currency[] {
  const key = normalizeMarker(marker);
  const code = key.toUpperCase();
  const currencies = isCurrency(code) ? [code] : CURRENCIES_BY_MARKER.get(key);
  if (currencies) {
    return currencies;
  }

  const symbol = QUALIFIED_SYMBOL_PATTERN.exec(key)?.[1] ?? '';
  const codePrefix = code.replace(symbol, '');
  return CURRENCIES_BY_MARKER.get(symbol)?.filter((other) => other.startsWith(codePrefix)) ?? [];
}

/** Compares `marker` with the markers of `currency`, including its symbol in `locale`. */
export function matchCurrencyMarker(
  marker: string,
  currency: Currency,
  locale: string,
): 'match' | 'mismatch' | 'unknown' {
  const key = normalizeMarker(marker);
  const localeSymbol = formatAmount(0, currency, locale).replace(/[0,]/g, '');
  const currencies = listMarkerCurrencies(marker);
  if (key === normalizeMarker(localeSymbol) || currencies.includes(currency)) {
    return 'match';
  }
  return currencies.length > 0 || QUALIFIED_SYMBOL_PATTERN.test(key) ? 'mismatch' : 'unknown';
}
