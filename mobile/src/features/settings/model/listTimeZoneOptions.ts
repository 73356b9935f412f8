import type { Language, TimeZoneList } from '@dueleaf/domain';

import { getTimeZoneCity } from './getTimeZoneCity';

interface TimeZoneOption {
  id: string;
  title: string;
  subtitle: string;
  keywords: string;
}

/**
 * Lists `pinnedNames`, then `zones` in descending order of city count, so that a search for "India"
 * lists Asia/Kolkata before America/Indiana/Knox.
 */
export function listTimeZoneOptions(
  zones: TimeZoneList['timeZones'],
  pinnedNames: string[],
  language: Language,
): TimeZoneOption[] {
  const sortedZones = [...zones].sort(
    (first, second) => second.cityNames.length - first.cityNames.length,
  );
  const zonesByName = new Map(sortedZones.map((zone) => [zone.name, zone]));

  return Array.from(new Set([...pinnedNames, ...zonesByName.keys()]), (name) => {
    const { countryNames = {}, cityNames = [] } = zonesByName.get(name) ?? {};

    return {
      id: name,
      title: getTimeZoneCity(name),
      subtitle: countryNames[language] ?? name,
      keywords: [name, ...Object.values(countryNames), ...cityNames].join(' '),
    };
  });
}
