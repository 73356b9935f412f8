import { changeSetSchema } from '@dueleaf/domain';
import { z } from 'zod';

import { getChangeSet } from './getChangeSet';
import type { HttpApp } from '../../http/createHttpApp';

export function registerChangeRoutes(app: HttpApp): void {
  app.get('/changes', {
    schema: {
      summary: 'Get the records that changed after a cursor',
      querystring: z.object({ cursor: z.string().optional() }),
      response: { 200: changeSetSchema },
    },
    handler: ({ scope, query }) => getChangeSet(scope, query.cursor),
  });
}
