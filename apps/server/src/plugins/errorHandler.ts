import { ApiError } from '@cocuyo/core';
import type { FastifyError, FastifyInstance } from 'fastify';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
    const message = `${field}: ${issue.message}`;
    return new ApiError('invalid_input', { message, details: { field } });
  }
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('malformed_request', { message: error.message });
  }
  return new ApiError('internal_error');
}

/** Gives every failure the shape `{error, code}`. */
export function registerErrorHandler(server: FastifyInstance): void {
  server.setErrorHandler((error: FastifyError, request, reply) => {
    const apiError = convertToApiError(error);
    if (apiError.code === 'internal_error') {
      request.log.error({ err: error }, 'Request failed');
    }
    return reply.status(apiError.statusCode).send(apiError.toResponse());
  });

  server.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
}
