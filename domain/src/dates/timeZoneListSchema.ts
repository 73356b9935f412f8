import { z } from 'zod';

import { languageSchema } from '../text/languages';

/** The response of `GET /time-zones`, in order of name. */
export const timeZoneListSchema = z.object({
  timeZones: z.array(
    z.object({
      name: z.string(),
      utcOffsetMinutes: z.int(),
      countryNames: z.partialRecord(languageSchema, z.string()).describe('Empty for UTC'),
      cityNames: z.array(z.string()).describe('The major cities, some in several languages'),
    }),
  ),
});
export type TimeZoneList = z.infer<typeof timeZoneListSchema>;
