import { SECOND_MS } from '@core/time/time';
import { create, type AxiosResponse } from 'axios';

import type { Adapters } from '../adapters';
import { ApiError, createUnreachableError } from './ApiError';
import type { ServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export interface ApiRequest<Result> {
  /** Defaults to GET. */
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number>;
  body?: object;
  timeoutMs?: number;
  /** An additional check that the response came from the API and not from a captive portal. */
  isValidResult?: (result: Partial<Result>) => boolean;
}

export interface ApiClient {
  /** Resolves to the response's body, or rejects with an `ApiError`. */
  sendRequest<Result = void>(request: ApiRequest<Result>): Promise<Result>;
}

interface ApiClientOptions {
  adapters: Pick<Adapters, 'apiUrl' | 'phoneClock'>;
  clock: ServerClock;
  onReachabilityChange: (isReachable: boolean) => void;
  authentication?: { getToken: () => Promise<string>; onTokenRejected: () => void };
}

/** Returns the error that `response` carries, or null when it is a valid success. */
function findResponseError<Result>(
  { status, data }: AxiosResponse,
  request: ApiRequest<Result>,
): ApiError | null {
  const isJson = typeof data === 'object' && data !== null;
  if (status >= 300) {
    const { code, message } = (isJson && data.error) || {};
    const isApiError = typeof code === 'string' && typeof message === 'string';
    return isApiError ? new ApiError(status, code, message) : createUnreachableError();
  }
  const isValid = request.isValidResult
    ? isJson && request.isValidResult(data)
    : isJson || (status === 204 && request.method !== undefined);
  return isValid ? null : createUnreachableError();
}

export function createApiClient({
  adapters,
  clock,
  onReachabilityChange,
  authentication,
}: ApiClientOptions): ApiClient {
  const http = create({ baseURL: adapters.apiUrl, validateStatus: null });

  return {
    async sendRequest(request) {
      const token = await authentication?.getToken();
      const requestedAt = adapters.phoneClock.getTime();
      const response = await http
        .request({
          method: request.method,
          url: request.path,
          params: request.query,
          data: request.body,
          timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
          headers: token ? { Authorization: `Bearer ${token}` } : {},
        })
        .catch(() => null);

      const error = response ? findResponseError(response, request) : createUnreachableError();
      const isReachable = error?.status !== null;
      onReachabilityChange(isReachable);
      if (response && isReachable)
        await clock.applyDateHeader(String(response.headers.date), requestedAt);
      if (error?.status === 401) authentication?.onTokenRejected();
      if (error) throw error;
      return response?.data;
    },
  };
}
