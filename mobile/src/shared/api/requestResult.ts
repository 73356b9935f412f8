import type { ErrorCode } from '@dueleaf/domain';
import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

export type FailureCode = ErrorCode | 'timeout' | 'network_error' | 'file_missing';

export interface RequestFailure {
  code: FailureCode;
  /** The HTTP status. Absent when the API did not answer. */
  status?: number;
}

export type RequestResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: RequestFailure };

export interface ApiRequest extends AxiosRequestConfig {
  /** Identifies a response body as the API's. It needs only the properties that do so. */
  responseSchema?: z.ZodType;
}

export type SendRequest = <Data>(request: ApiRequest) => Promise<RequestResult<Data>>;

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Whether the server rejected the request itself, so that repeating it cannot succeed. */
export function isRefusal({ status = 0 }: RequestFailure): boolean {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

export function unwrapResult<Data>(result: RequestResult<Data>): Data {
  if (result.error) {
    throw new Error(`Request failed with code ${result.error.code}`);
  }
  return result.data;
}
