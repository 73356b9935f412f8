import { isDeepStrictEqual } from 'node:util';

import { groupByKey, LANGUAGES, type TimeZoneList } from '@dueleaf/domain';
import cityTimezones, { type CityData } from 'city-timezones';
import moment from 'moment-timezone';

import { TRANSLATED_CITY_NAMES } from './translatedCityNames';

const MIN_CITY_POPULATION = 250_000;

type TimeZoneLocation = Pick<TimeZoneList['timeZones'][number], 'countryNames' | 'cityNames'>;

const COUNTRY_NAME_FORMATTERS = LANGUAGES.map(
  (language) => [language, new Intl.DisplayNames(language, { type: 'region' })] as const,
);

/** Resolves a deprecated alias, such as Asia/Chongqing, to the zone with the same transitions. */
function findZoneOfCity({ iso2, timezone }: CityData): string | undefined {
  // Contrary to the types, `iso2` is -99 in a disputed territory, and `timezone` can be null.
  const countryZones = moment.tz.zonesForCountry(String(iso2)) ?? [];
  if (!timezone || countryZones.includes(timezone)) {
    return timezone;
  }

  const transitions = moment.tz.zone(timezone)?.untils;
  return countryZones.find((name) => isDeepStrictEqual(moment.tz.zone(name)?.untils, transitions));
}

/** Each zone's cities are in descending order of population. */
const CITIES_BY_ZONE = groupByKey(
  [...cityTimezones.cityMapping].sort((first, second) => second.pop - first.pop),
  findZoneOfCity,
);

function getCountryNames(countryCode: string): TimeZoneLocation['countryNames'] {
  return Object.fromEntries(
    COUNTRY_NAME_FORMATTERS.map(([language, formatter]) => [language, formatter.of(countryCode)]),
  );
}

export function getTimeZoneLocation(zoneName: string): TimeZoneLocation {
  const cities = CITIES_BY_ZONE.get(zoneName) ?? [];
  // `countries()` also lists the countries that share a zone's rules, such as NO for Europe/Berlin.
  const countryCode = cities[0]?.iso2 ?? moment.tz.zone(zoneName)?.countries()[0];

  return {
    countryNames: countryCode ? getCountryNames(countryCode) : {},
    cityNames: cities
      .filter(({ pop }) => pop >= MIN_CITY_POPULATION)
      .flatMap(({ city }) => [city, ...(TRANSLATED_CITY_NAMES[city] ?? [])]),
  };
}
