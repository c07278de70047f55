export type ErrorDefinitions = Record<string, { statusCode: number; message: string }>;

export const COMMON_ERRORS = {
  malformed_request: { statusCode: 400, message: 'The request could not be read' },
  invalid_session: { statusCode: 401, message: 'Your session has ended. Sign in again.' },
  forbidden: { statusCode: 403, message: 'Your account is not allowed to do this' },
  not_found: { statusCode: 404, message: 'Not found' },
  payload_too_large: { statusCode: 413, message: 'The request is too large' },
  invalid_input: { statusCode: 422, message: 'The request has an invalid value' },
  idempotency_key_reused: {
    statusCode: 422,
    message: 'Idempotency-Key was already used with a different request',
  },
  rate_limited: { statusCode: 429, message: 'Too many attempts. Try again later.' },
  internal_error: { statusCode: 500, message: 'Something went wrong on our side' },
  service_unavailable: { statusCode: 503, message: 'The service is temporarily unavailable' },
} satisfies ErrorDefinitions;
