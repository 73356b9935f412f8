import {
  type Balance,
  convertBalances,
  type Currency,
  type ExchangeRates,
  getMinorDigits,
} from '@dueleaf/domain';

export interface Valuation {
  homeCurrency: Currency;
  rates: ExchangeRates | undefined;
}

function getMajorAmount({ amountMinor, currency }: Balance): number {
  return amountMinor / 10 ** getMinorDigits(currency);
}

/** In major units of `homeCurrency`. A balance without a rate counts at its face value. */
function estimateValue(balances: Balance[], { homeCurrency, rates }: Valuation): number {
  const { totalMinor, excludedBalances } = convertBalances(balances, homeCurrency, rates);
  return [{ amountMinor: totalMinor, currency: homeCurrency }, ...excludedBalances].reduce(
    (sum, balance) => sum + getMajorAmount(balance),
    0,
  );
}

/** Returns a new array, largest first. Equal items keep their order. */
export function sortByAmount<Item>(
  items: readonly Item[],
  getBalances: (item: Item) => Balance[],
  valuation: Valuation,
): Item[] {
  return items
    .map((item) => ({ item, value: estimateValue(getBalances(item), valuation) }))
    .sort((left, right) => right.value - left.value)
    .map(({ item }) => item);
}
