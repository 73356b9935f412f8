import {
  createPageSchema,
  pageQuerySchema,
  seriesSchema,
  updateSeriesSchema,
} from '@dueleaf/domain';

import type { HttpApp } from '../../../http/createHttpApp';
import { handleWrite } from '../../../http/handleWrite';
import { idParamsSchema } from '../../../http/routeSchemas';
import type { ServerContext } from '../../../services';
import { findSeries, listSeries } from '../repositories/seriesRepository';
import { editSeries } from '../seriesWrites';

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
        execute: (transaction) => editSeries(transaction, params.id, body),
        findRecord: findSeries,
      }),
  });
}
