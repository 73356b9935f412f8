import { z } from 'zod';

/** The response of `GET /time-zones`, in order of name. */
export const timeZoneListSchema = z.object({
  timeZones: z.array(z.object({ name: z.string(), utcOffsetMinutes: z.int() })),
});
export type TimeZoneList = z.infer<typeof timeZoneListSchema>;
