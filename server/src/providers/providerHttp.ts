import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS, type Clock } from '@core/time/time';
import { create, isAxiosError } from 'axios';
import type { AnySchema, InferType } from 'yup';

import { ProviderError } from './ProviderError';

const DEFAULT_TIMEOUT_MS = 5 * SECOND_MS;
const RETRY_DELAY_MS = 200;
const MAX_BODY_BYTES = 16 * 1024 * 1024;
const THROTTLING_STATUSES = [403, 429];

export interface ProviderClientOptions {
  baseUrl: string;
  clock: Clock;
  /** The limit for one attempt, including its body. */
  timeoutMs?: number;
}

interface ProviderHttpOptions extends ProviderClientOptions {
  providerName: string;
  /** How long no request is sent after a throttling response. */
  suspensionMs: number;
  headers?: Record<string, string>;
}

export interface ProviderResponse {
  status: number;
  /** Parsed JSON, or the text of any other body. */
  data: unknown;
}

export interface ProviderHttp {
  /** Retries once after a network error, a timeout or a 5xx status. Rejects with a `ProviderError`. */
  sendRequest(path: string, query: Record<string, string>): Promise<ProviderResponse>;
  /** Throws a `ProviderError` unless `response` has status 200 and a body that matches `schema`. */
  parseBody<Schema extends AnySchema>(
    schema: Schema,
    response: ProviderResponse,
  ): InferType<Schema>;
}

export function createProviderHttp(options: ProviderHttpOptions): ProviderHttp {
  const { providerName, clock, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const http = create({
    baseURL: options.baseUrl,
    headers: options.headers,
    maxContentLength: MAX_BODY_BYTES,
    maxRedirects: 3,
    validateStatus: null,
  });
  let suspendedUntil = 0;

  async function sendAttempt(path: string, query: object): Promise<ProviderResponse> {
    const signal = AbortSignal.timeout(timeoutMs);
    const { status, data } = await http.get(path, { params: query, signal }).catch((error) => {
      const code = isAxiosError(error) ? error.code : 'an unknown error';
      const reason = signal.aborted ? `timed out after ${timeoutMs} ms` : `failed with ${code}`;
      throw new ProviderError(`${providerName} request ${reason}`);
    });
    if (status >= 500) throw new ProviderError(`${providerName} returned status ${status}`);
    return { status, data };
  }

  return {
    async sendRequest(path, query) {
      if (clock.getTime() < suspendedUntil) {
        throw new ProviderError(`${providerName} requests are suspended after throttling`);
      }
      const response = await sendAttempt(path, query).catch(async () => {
        await sleep(RETRY_DELAY_MS);
        return sendAttempt(path, query);
      });
      if (THROTTLING_STATUSES.includes(response.status)) {
        suspendedUntil = clock.getTime() + options.suspensionMs;
        throw new ProviderError(`${providerName} throttled with status ${response.status}`);
      }
      return response;
    },
    parseBody(schema, { status, data }) {
      if (status !== 200) throw new ProviderError(`${providerName} returned status ${status}`);
      if (!schema.isValidSync(data, { strict: true })) {
        throw new ProviderError(`${providerName} returned a body that does not match its schema`);
      }
      return data;
    },
  };
}
