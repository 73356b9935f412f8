import { setTimeout } from 'node:timers/promises';

import type { Clock } from '../services';

export const systemClock: Clock = {
  getTime: () => new Date().toISOString(),
  waitUntil: (instant) => setTimeout(Math.max(Date.parse(instant) - Date.now(), 0)),
};
