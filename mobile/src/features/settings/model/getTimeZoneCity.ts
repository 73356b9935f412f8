/** Returns "Buenos Aires" for `America/Argentina/Buenos_Aires`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
