import type { InjectOptions } from 'fastify';

import type { HttpApp } from '../src/http/createHttpApp';

type Headers = Record<string, string>;
type Body = InjectOptions['payload'];

export function createApiClient(app: HttpApp, defaultHeaders: Headers = {}) {
  async function request(
    method: InjectOptions['method'],
    url: string,
    payload?: Body,
    headers?: Headers,
  ) {
    const response = await app.inject({
      method,
      url,
      payload,
      headers: { ...defaultHeaders, ...headers },
    });
    const isJson =
      response.body !== '' && String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
      bytes: response.rawPayload,
    };
  }

  return {
    request,
    get: (url: string, headers?: Headers) => request('GET', url, undefined, headers),
    post: (url: string, body?: Body, headers?: Headers) => request('POST', url, body, headers),
    patch: (url: string, body: Body, headers?: Headers) => request('PATCH', url, body, headers),
    delete: (url: string, headers?: Headers) => request('DELETE', url, undefined, headers),
    submitForm: (url: string, fields: Record<string, string> = {}) =>
      request('POST', url, new URLSearchParams(fields).toString(), {
        'content-type': 'application/x-www-form-urlencoded',
      }),
  };
}
