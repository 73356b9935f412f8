import {
  createPageSchema,
  pageQuerySchema,
  seriesSchema,
  updateSeriesSchema,
} from '@dueleaf/domain';

import { findSeries, listSeries } from './seriesRepository';
import { updateSeries } from './updateSeries';
import type { HttpApp } from '../../http/createHttpApp';
import { idParamsSchema } from '../../http/routeSchemas';
import type { ServerContext } from '../../services';
import { handleWrite } from '../idempotency/handleWrite';

export function registerSeriesRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/series', {
    schema: {
      summary: 'List recurring series, newest first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(seriesSchema) },
    },
    handler: ({ scope, query }) => listSeries(scope, query),
  });

  app.patch('/series/:id', {
    schema: {
      summary: 'Edit the future cycles of a series, or turn it off or on',
      params: idParamsSchema,
      body: updateSeriesSchema,
      response: { 200: seriesSchema },
    },
    handler: ({ params, body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 200,
        execute: (transaction) => updateSeries(transaction, params.id, body),
        findRecord: findSeries,
      }),
  });
}
