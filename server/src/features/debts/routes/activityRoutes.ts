import {
  auditEventSchema,
  auditEventTypeSchema,
  createPageSchema,
  idSchema,
  pageQuerySchema,
} from '@dueleaf/domain';

import type { HttpApp } from '../../../http/createHttpApp';
import { createListFilterSchema } from '../../../http/routeSchemas';
import { listAuditEvents } from '../repositories/activityRepository';

export function registerActivityRoutes(app: HttpApp): void {
  app.get('/activity', {
    schema: {
      summary: 'List audit events, newest first',
      querystring: pageQuerySchema.extend({
        debtId: idSchema.optional(),
        type: createListFilterSchema(auditEventTypeSchema).optional(),
      }),
      response: { 200: createPageSchema(auditEventSchema) },
    },
    handler: ({ scope, query }) => listAuditEvents(scope, query),
  });
}
