import type { Instant, TimeZone, User } from '@dueleaf/domain';
import moment from 'moment-timezone';

// The zone data of Node, PostgreSQL and moment-timezone differ, so only this module reads any.
const TIME_ZONE_NAMES = new Set(moment.tz.names());

/** Also accepts the aliases that devices report, such as Asia/Calcutta. */
export function isTimeZone(name: string): boolean {
  return TIME_ZONE_NAMES.has(name);
}

function getMomentZone(name: string): moment.MomentZone {
  const zone = moment.tz.zone(name);
  if (!zone) {
    throw new RangeError(`name must be an IANA time zone name, received ${name}`);
  }
  return zone;
}

export function getTimeZone(name: string): TimeZone {
  const zone = getMomentZone(name);
  // moment-timezone's offsets are positive west of UTC.
  return { getUtcOffsetMinutes: (instant) => 0 - zone.utcOffset(Date.parse(instant)) };
}

/** Lists the periods of constant UTC offset that end between `start` and `end`. */
export function listUtcOffsetPeriods(
  name: string,
  start: Instant,
  end: Instant,
): User['utcOffsetPeriods'] {
  const zone = getMomentZone(name);
  const [minMs, maxMs] = [Date.parse(start), Date.parse(end)];

  return zone.untils
    .filter((endMs) => endMs > minMs && endMs < maxMs)
    .map((endMs) => ({
      endsAt: new Date(endMs).toISOString(),
      utcOffsetMinutes: 0 - zone.utcOffset(endMs - 1),
    }));
}

/** Lists UTC and the zones of every country, which excludes deprecated aliases. */
export function listTimeZones(now: Instant): { name: string; utcOffsetMinutes: number }[] {
  const countryZones = moment.tz
    .countries()
    .flatMap((country) => moment.tz.zonesForCountry(country));
  const names = [...new Set([...countryZones, 'UTC'])].sort();
  return names.map((name) => ({
    name,
    utcOffsetMinutes: getTimeZone(name).getUtcOffsetMinutes(now),
  }));
}
