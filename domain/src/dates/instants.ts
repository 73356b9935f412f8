import type { Instant } from './calendarDate';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant: Instant, durationMs: number): Instant {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

/** Negative when `end` is before `start`. */
export function getElapsedMs(start: Instant, end: Instant): number {
  return Date.parse(end) - Date.parse(start);
}

/** Whether `start` <= `instant` < `start` + `durationMs`. */
export function isWithinDuration(start: Instant, durationMs: number, instant: Instant): boolean {
  const elapsedMs = getElapsedMs(start, instant);
  return elapsedMs >= 0 && elapsedMs < durationMs;
}

export function getLatestInstant(...instants: [Instant, ...Instant[]]): Instant {
  return instants.reduce((latest, instant) => (instant > latest ? instant : latest));
}

/** Returns null if `instants` has no non-null item. */
export function findEarliestInstant(instants: (Instant | null)[]): Instant | null {
  return instants.filter((instant) => instant !== null).sort()[0] ?? null;
}

export function isDue(dueAt: Instant | null | undefined, now: Instant): boolean {
  return typeof dueAt === 'string' && dueAt <= now;
}
