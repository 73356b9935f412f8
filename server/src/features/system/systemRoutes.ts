import { serverConfigSchema, timeZoneListSchema } from '@dueleaf/domain';
import { z } from 'zod';

import { pingDatabase } from './systemRepository';
import { throwDatabaseUnreachable } from '../../database/connection';
import type { HttpApp } from '../../http/createHttpApp';
import type { ServerContext } from '../../services';
import { getTimeZoneLocation } from '../../time/timeZoneLocations';
import { listTimeZones } from '../../time/timeZones';

export function registerSystemRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/health', {
    schema: {
      summary: 'Check that the server can reach its database',
      response: { 200: z.object({ status: z.string() }) },
    },
    handler: async () => {
      await pingDatabase(context.database).catch(throwDatabaseUnreachable);
      return { status: 'ok' };
    },
  });

  app.get('/config', {
    schema: { summary: 'Get what this server offers', response: { 200: serverConfigSchema } },
    handler: () => ({
      publicUrl: context.getPublicUrl(),
      providers: {
        google: context.googleVerifier !== null,
        facebook: context.facebookVerifier !== null,
      },
      smsAvailable: context.smsSender !== null,
      purchasesAvailable: context.purchaseVerifier !== null,
      supportEmail: context.supportEmail,
    }),
  });

  app.get('/time-zones', {
    schema: {
      summary: 'List the time zones to choose from',
      response: { 200: timeZoneListSchema },
    },
    handler: () => ({
      timeZones: listTimeZones(context.clock.getTime()).map((zone) => ({
        ...zone,
        ...getTimeZoneLocation(zone.name),
      })),
    }),
  });

  app.get('/openapi.json', { schema: { hide: true }, handler: () => app.swagger() });
}
