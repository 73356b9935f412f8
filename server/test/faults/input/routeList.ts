import type { InjectOptions } from 'fastify';
import { z } from 'zod';

import { registerRoutes } from '../../../src/app/registerRoutes';
import { createHttpApp } from '../../../src/http/createHttpApp';
import type { ServerContext } from '../../../src/services';

export interface Route {
  method: InjectOptions['method'];
  url: string;
  bodyFormat: 'json' | 'form' | 'multipart';
  queryFields: string[];
  bodyFields: string[];
}

function listFieldNames(schema: unknown) {
  if (!(schema instanceof z.ZodType)) {
    return [];
  }
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const variants = jsonSchema.anyOf ?? [jsonSchema];
  return [...new Set(variants.flatMap((variant) => Object.keys(variant.properties ?? {})))];
}

function getBodyFormat(url: string, mediaTypes: readonly string[] = []): Route['bodyFormat'] {
  if (mediaTypes.includes('multipart/form-data')) {
    return 'multipart';
  }
  return /^\/[dsu]\//.test(url) ? 'form' : 'json';
}

/** Lists every route, including the pages that the OpenAPI document hides. No handler runs. */
export async function listRoutes() {
  const routes: Route[] = [];
  const app = await createHttpApp({ logging: { level: 'silent' } });
  app.addHook('onRoute', ({ method, url, schema }) => {
    routes.push({
      method: method as Route['method'],
      url,
      bodyFormat: getBodyFormat(url, schema?.consumes),
      queryFields: listFieldNames(schema?.querystring),
      bodyFields: listFieldNames(schema?.body),
    });
  });
  const limits = { signUpsPerHour: 1, authRequestsPerMinute: 1, pageRequestsPerMinute: 1 };
  registerRoutes(app, {} as ServerContext, limits);
  await app.ready();
  await app.close();
  return routes.filter((route) => route.method !== 'HEAD');
}
