import type { ErrorResponse } from '@dueleaf/domain';
import { type AxiosResponse, create, isAxiosError } from 'axios';

import type { ApiRequest, RequestFailure, RequestResult, SendRequest } from './requestResult';

export const REQUEST_TIMEOUT_MS = 15_000;
const TIMER_TOLERANCE_MS = 100;

function createRequestFailure(
  response: AxiosResponse<Partial<ErrorResponse> | undefined> | undefined,
  durationMs: number,
): RequestFailure {
  if (typeof response?.data?.code === 'string') {
    return { code: response.data.code, status: response.status };
  }
  // Status 413 without a `code` is a proxy's body size limit, so a retry cannot succeed.
  if (response?.status === 413) {
    return { code: 'payload_too_large', status: 413 };
  }
  // Any other response without a `code` comes from a proxy or a captive portal. Android reports a
  // timeout as a network error, so `durationMs` distinguishes the two.
  const hasTimedOut = durationMs >= REQUEST_TIMEOUT_MS - TIMER_TOLERANCE_MS;
  return { code: hasTimedOut ? 'timeout' : 'network_error' };
}

/** Returns false for a 2xx response from a proxy, whose body is empty or has another shape. */
function isApiResponse(
  { status, data, config }: AxiosResponse<unknown>,
  { responseSchema }: ApiRequest,
): boolean {
  if (status === 204) {
    return config.method !== 'get';
  }
  if (responseSchema) {
    return responseSchema.safeParse(data).success;
  }
  return status === 202 || (typeof data === 'object' && data !== null);
}

export function createHttpClient(apiUrl: string): SendRequest {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    // Strict parsing turns a captive portal's HTML page with status 200 into an error.
    transitional: { silentJSONParsing: false },
  });

  return async <Data>(request: ApiRequest): Promise<RequestResult<Data>> => {
    const startTimeMs = Date.now();
    try {
      const response = await client.request<Data>(request);
      return isApiResponse(response, request)
        ? { data: response.data }
        : { error: { code: 'network_error' } };
    } catch (error) {
      if (isAxiosError<Partial<ErrorResponse>>(error)) {
        return { error: createRequestFailure(error.response, Date.now() - startTimeMs) };
      }
      throw error;
    }
  };
}
