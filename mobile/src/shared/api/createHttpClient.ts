import type { ErrorResponse } from '@dueleaf/domain';
import { AxiosError, type AxiosRequestConfig, create, isAxiosError } from 'axios';

import type { RequestFailure, RequestResult, SendRequest } from './requestResult';

export const REQUEST_TIMEOUT_MS = 15_000;

function toRequestFailure(error: AxiosError<Partial<ErrorResponse> | undefined>): RequestFailure {
  const { response } = error;
  if (typeof response?.data?.code === 'string') {
    const { code, fieldErrors } = response.data;
    return { code, status: response.status, fieldErrors };
  }
  // An error page without our `code` comes from a proxy or a captive portal, not from the API.
  return { code: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error' };
}

export function createHttpClient(apiUrl: string): SendRequest {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    // Strict parsing turns a captive portal's HTML page with status 200 into an error.
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
  });

  return async <Data>(request: AxiosRequestConfig): Promise<RequestResult<Data>> => {
    try {
      const { data } = await client.request<Data>(request);
      return { data };
    } catch (error) {
      if (isAxiosError<Partial<ErrorResponse>>(error)) {
        return { error: toRequestFailure(error) };
      }
      throw error;
    }
  };
}
