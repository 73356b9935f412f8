import { idSchema } from '@dueleaf/domain';
import { z } from 'zod';

import { loadRecord } from './loadRecord';
import { renderRecord } from './renderRecord';
import type { HttpApp } from '../../http/createHttpApp';
import { idParamsSchema } from '../../http/routeSchemas';

export function registerRecordRoutes(app: HttpApp): void {
  app.get('/debtors/:id/record', {
    schema: {
      summary: 'Get the printable record of a debtor or of one debt, as self-contained HTML',
      params: idParamsSchema,
      querystring: z.object({ debtId: idSchema.optional() }),
    },
    handler: async ({ scope, params, query }, reply) => {
      const record = await loadRecord(scope, params.id, query.debtId);
      return reply.type('text/html; charset=utf-8').send(renderRecord(record));
    },
  });
}
