import { type ErrorResponse, errorResponseSchema } from '@cocuyo/core';
import { isAxiosError } from 'axios';

/** Returns the API's error body, or `undefined` for a network failure or a proxy's error page. */
export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  return isAxiosError(error) ? errorResponseSchema.safeParse(error.response?.data).data : undefined;
}
