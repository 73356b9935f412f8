import { errorResponseSchema } from '@dueleaf/domain';
import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export const BEARER_SECURITY = [{ sessionToken: [] }];

export const OPENAPI_OPTIONS: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Dueleaf API', version: '1.0.0' },
    components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
  },
  transform: (route) => {
    const response = { ...(route.schema?.response ?? {}), default: errorResponseSchema };
    return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
  },
};
