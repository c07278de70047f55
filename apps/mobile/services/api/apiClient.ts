import type { ErrorResponse } from '@cocuyo/core';
import axios, { AxiosError, type AxiosResponse, isAxiosError } from 'axios';
import type { RequestError } from './requestError';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  idempotencyKey?: string;
  timeoutMs?: number;
}

interface ApiResponse {
  data?: unknown;
  error?: RequestError;
  /** Present whenever our API answered. */
  serverTimeMs?: number;
}

export interface ApiClient {
  /** Never rejects: a failure is returned as `error`. */
  sendRequest(request: ApiRequest, token: string | null): Promise<ApiResponse>;
}

function parseResponse({ status, headers, data }: AxiosResponse): ApiResponse {
  const serverTimeMs = Number(headers['x-server-time']);
  if (!serverTimeMs) {
    return { error: { kind: 'unreachable' } };
  }
  if (status >= 400) {
    return { serverTimeMs, error: { kind: 'api', status, ...(data as ErrorResponse) } };
  }
  return { serverTimeMs, data };
}

export function createApiClient(baseURL: string, defaultTimeoutMs = REQUEST_TIMEOUT_MS): ApiClient {
  const client = axios.create({
    baseURL,
    transitional: { clarifyTimeoutError: true },
    validateStatus: () => true,
  });

  return {
    async sendRequest({ url, method = 'GET', params, body, idempotencyKey, timeoutMs }, token) {
      const timeout = timeoutMs ?? defaultTimeoutMs;
      const headers = {
        Authorization: token ? `Bearer ${token}` : undefined,
        'Idempotency-Key': idempotencyKey,
      };
      // Without a body, axios declares a form content type, which the API refuses.
      const data = method === 'GET' ? undefined : (body ?? {});
      try {
        return parseResponse(await client.request({ url, method, params, data, headers, timeout }));
      } catch (error) {
        const isTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
        return { error: { kind: isTimeout ? 'timeout' : 'unreachable' } };
      }
    },
  };
}
