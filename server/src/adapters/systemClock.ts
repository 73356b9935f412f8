import type { Clock } from '../services';

export const systemClock: Clock = { getTime: () => new Date().toISOString() };
