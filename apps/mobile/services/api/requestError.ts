import type { ErrorCode, ErrorResponse } from '@cocuyo/core';

/** Our API answered with an error. */
type ApiRequestError = { kind: 'api'; status: number } & ErrorResponse;

export type RequestError =
  | ApiRequestError
  /** Nothing answered, or something other than our API did, such as a captive portal. */
  | { kind: 'unreachable' }
  | { kind: 'timeout' }
  /** The query was aborted, or the session changed, while the request was in flight. */
  | { kind: 'discarded' };

export function isRequestError(error: unknown): error is RequestError {
  return typeof error === 'object' && error !== null && 'kind' in error;
}

export function isApiError(error: unknown): error is ApiRequestError {
  return isRequestError(error) && error.kind === 'api';
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return isApiError(error) && error.code === code;
}

/** Whether the API refused the request. After any other failure, it may have been committed. */
export function isClientError(error: unknown): boolean {
  return isApiError(error) && error.status < 500;
}

export function isConnectivityError(error: RequestError): boolean {
  return error.kind === 'api' ? error.status === 503 : error.kind !== 'discarded';
}
