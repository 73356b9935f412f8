import {
  auditEventSchema,
  auditEventTypeSchema,
  createPageSchema,
  idSchema,
  pageQuerySchema,
} from '@dueleaf/domain';

import { listAuditEvents } from './activityRepository';
import type { HttpApp } from '../../http/createHttpApp';
import { createListFilterSchema } from '../../http/routeSchemas';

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
