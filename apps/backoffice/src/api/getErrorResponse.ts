import type { ErrorResponse } from '@cocuyo/core';
import { errorResponseSchema } from '@cocuyo/core/schemas';
import { isAxiosError } from 'axios';

/** Returns the API's error body, or `undefined` for a network failure or a proxy's error page. */
export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  return isAxiosError(error) ? errorResponseSchema.safeParse(error.response?.data).data : undefined;
}
