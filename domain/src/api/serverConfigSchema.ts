import { z } from 'zod';

/** The response of `GET /config`. */
export const serverConfigSchema = z.object({
  publicUrl: z.string().describe('The base URL of debtor links, without a trailing slash'),
  providers: z.object({ google: z.boolean(), facebook: z.boolean() }),
  smsAvailable: z.boolean(),
  purchasesAvailable: z.boolean(),
  supportEmail: z.string().optional().describe('The address at which a lender asks for PRO'),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;
